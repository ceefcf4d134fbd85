import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRuns } from '@/platform/types';

const TASK = 'homeshelf-backup';
const INTERVAL_MINUTES = 15;

let currentRun: () => Promise<void>;
let markDefined: () => void;
const defined = new Promise<void>((resolve) => (markDefined = resolve));

// The system unregisters a task that is not defined by the time the bundle has loaded, which is before the engine is up.
defineTask(TASK, async () => {
  await defined;
  return currentRun().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  );
});

export const background: BackgroundRuns = {
  define(run) {
    currentRun = run;
    markDefined();
  },
  setScheduled: (scheduled) =>
    scheduled ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK),
};
