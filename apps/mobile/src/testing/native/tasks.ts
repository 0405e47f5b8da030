// Stands in for expo-task-manager and expo-background-task.
import { nativeCall, whileAlive } from './appProcess';

type Executor = (body: { data: unknown }) => Promise<unknown>;

/** The running script's. */
export const definedTasks = new Map<string, Executor>();
/** The system's, by what starts each. They outlast the app. */
export const registeredTasks = new Map<'periodic' | 'notification', string>();

export const registerTask = (trigger: 'periodic' | 'notification') =>
  nativeCall((name: string) => {
    if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
    registeredTasks.set(trigger, name);
  });

export function runTask(trigger: 'periodic' | 'notification', data?: unknown) {
  return whileAlive(() => definedTasks.get(registeredTasks.get(trigger)!)!({ data }));
}

export const expoTaskManager = {
  defineTask: (name: string, executor: Executor) => void definedTasks.set(name, executor),
};

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: registerTask('periodic'),
};
