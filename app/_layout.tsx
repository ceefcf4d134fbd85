import '@/styles/index.css';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/layout/app-root';

void preventAutoHideAsync();

export default AppRoot;
