import { createStore } from "zustand/vanilla";

import { isCancellation } from "../async/cancellation";
import { createSerialQueue } from "../async/serial-queue";
import type { Status } from "../feedback/status";
import { describeLowStorage, LowStorageError } from "../files/free-space";
import type { ReadonlyStore } from "../store";

/** What the status line shows when a task rejects. Low storage has a text of its own. */
interface FailureTexts {
  cancelled: string;
  failed: string;
}

/** Runs the steps of an export or an import one at a time, independently of any screen. */
export interface TaskQueue {
  /** The number of tasks that are running or waiting. */
  taskCount: ReadonlyStore<number>;
  /** Cancels the running job, waits for earlier tasks, then runs `task`. Never rejects. */
  runTask: (task: () => Promise<void>, failureText?: string) => Promise<void>;
  /** Like `Status.runJob`, for a job that the next task cancels. */
  runJob: Status["runJob"];
}

export function createTaskQueue(status: Status, failureTexts: FailureTexts): TaskQueue {
  const taskCount = createStore(() => 0);
  const enqueueTask = createSerialQueue();
  let jobSignal: AbortSignal | null = null;

  function reportFailure(error: unknown, failureText: string): void {
    if (isCancellation(error)) status.showMessage(failureTexts.cancelled);
    else
      status.showError(error instanceof LowStorageError ? describeLowStorage(error) : failureText);
  }

  return {
    taskCount,
    runTask(task, failureText = failureTexts.failed) {
      const { jobs } = status.store.getState();
      jobs.find(({ controller }) => controller.signal === jobSignal)?.controller.abort();
      taskCount.setState((count) => count + 1);
      return enqueueTask(task)
        .catch((error: unknown) => reportFailure(error, failureText))
        .finally(() => taskCount.setState((count) => count - 1));
    },
    runJob: (text, task, options) =>
      status.runJob(
        text,
        (context) => {
          jobSignal = context.signal;
          return task(context);
        },
        options,
      ),
  };
}
