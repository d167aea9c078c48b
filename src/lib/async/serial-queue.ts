/** Starts `task` once every earlier task has settled, and passes its result or error on. */
export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let latestRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = latestRun.then(task, task);
    latestRun = run;
    return run;
  };
}
