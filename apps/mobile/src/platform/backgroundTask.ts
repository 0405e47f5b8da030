import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';
/** The shortest that Android allows. Both systems may wait far longer. */
const MINIMUM_INTERVAL_MIN = 15;

export const HAS_BACKGROUND_TASK: boolean = true;

/** Has the system run `work` while the app is shut, when it chooses. Call it as the script loads. */
export function registerBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
