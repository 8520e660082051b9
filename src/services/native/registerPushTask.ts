import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { isTransientError } from '../../api/core/errors';
import { deliverPendingPushes } from '../push/deliverPendingPushes';
import type { AppServices } from '../types';

const TASK_NAME = 'deliver-pending-pushes';
// The shortest interval that Android's WorkManager allows.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call while the entry module loads: the system runs the task without mounting any component. */
export function registerPushTask({
  firebase,
  localNotifier,
  crashReporter,
}: Pick<AppServices, 'firebase' | 'localNotifier' | 'crashReporter'>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await deliverPendingPushes(firebase, localNotifier);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      if (!isTransientError(error)) crashReporter.reportError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    crashReporter.reportError,
  );
}
