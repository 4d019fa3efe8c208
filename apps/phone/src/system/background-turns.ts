import type { Reporter } from '@debris/client/ports/reporter';
import type { SystemPort } from '@debris/client/ports/system';
import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';

interface BackgroundParts {
  tasks: Pick<typeof TaskManager, 'defineTask'>;
  background: Pick<typeof BackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>;
  reporter: Reporter;
}

const TASK = 'sync';
/** Android's shortest. iOS takes it as a hint. */
const INTERVAL_MINUTES = 15;

/** Call this while the bundle loads: the system may launch the app for a turn, with no screen. */
export function defineBackgroundTurns(parts: BackgroundParts): SystemPort['onBackgroundTurn'] {
  const { tasks, background, reporter } = parts;
  const { Success, Failed } = background.BackgroundTaskResult;
  const jobs = new Set<() => Promise<void>>();

  tasks.defineTask(TASK, async () => {
    const results = await Promise.allSettled([...jobs].map((work) => work()));
    return results.some(({ status }) => status === 'rejected') ? Failed : Success;
  });
  background
    .registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    .catch(() => reporter.report('sync', 'noBackgroundTurns'));

  return (work) => {
    jobs.add(work);
    return () => jobs.delete(work);
  };
}
