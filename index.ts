import 'expo-router/entry';

import { bootEngine } from '@/stores/engine';

// The system may start the app for a background run, with no screen to boot the engine.
// A failure is left for the root layout to show.
bootEngine().catch(() => {});
