import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "../store";

interface StatusAction {
  label: string;
  onPress: () => void;
}

export interface StatusMessage {
  text: string;
  isError: boolean;
  action?: StatusAction;
}

export interface JobStatus {
  text: string;
  /** From 0 to 1. */
  fraction: number;
  controller: AbortController;
  isCancellable: boolean;
}

export interface JobContext {
  /** Aborted when the user presses Cancel. */
  signal: AbortSignal;
  /** Cheap enough to call per chunk: `fraction` (0 to 1) is published in whole percents. */
  reportProgress: (text: string, fraction: number) => void;
}

interface StatusState {
  message: StatusMessage | null;
  jobs: readonly JobStatus[];
}

/** The state of the status line. It shows the message, or else the newest running job. */
export interface Status {
  store: ReadonlyStore<StatusState>;
  showMessage: (text: string, action?: StatusAction) => void;
  showError: (text: string, action?: StatusAction) => void;
  dismissMessage: () => void;
  /** Shows progress and Cancel until `task` settles, and passes its result or error on. */
  runJob: <Result>(
    text: string,
    task: (job: JobContext) => Promise<Result>,
    options?: { isCancellable: boolean },
  ) => Promise<Result>;
}

export function createStatus(): Status {
  const store = createStore<StatusState>(() => ({ message: null, jobs: [] }));

  function updateJob(controller: AbortController, text: string, exactFraction: number): void {
    const fraction = Math.floor(exactFraction * 100) / 100;
    const { jobs } = store.getState();
    const current = jobs.find((job) => job.controller === controller);
    if (!current || (current.text === text && current.fraction === fraction)) return;
    store.setState({
      jobs: jobs.map((job) => (job === current ? { ...job, text, fraction } : job)),
    });
  }

  return {
    store,
    showMessage: (text, action) => store.setState({ message: { text, action, isError: false } }),
    showError: (text, action) => store.setState({ message: { text, action, isError: true } }),
    dismissMessage: () => store.setState({ message: null }),
    async runJob(text, task, { isCancellable } = { isCancellable: true }) {
      const controller = new AbortController();
      store.setState(({ jobs }) => ({
        message: null,
        jobs: [...jobs, { text, fraction: 0, controller, isCancellable }],
      }));
      try {
        return await task({
          signal: controller.signal,
          reportProgress: (progressText, fraction) => updateJob(controller, progressText, fraction),
        });
      } finally {
        store.setState(({ jobs }) => ({
          jobs: jobs.filter((job) => job.controller !== controller),
        }));
      }
    },
  };
}
