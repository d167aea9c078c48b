/**
 * Wraps `task` so that runs never overlap and all calls made during a run share one further run.
 * A call's promise settles with a run that started after the call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
