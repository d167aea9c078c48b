import type { JobStatus } from "../src/lib/feedback/status";
import type { Services } from "../src/lib/services";

/** Calls `listener` once, when the status line first shows a job with `text`. */
export function runAtProgress(
  { status }: Services,
  text: string,
  listener: (job: JobStatus) => unknown,
) {
  const unsubscribe = status.store.subscribe(({ jobs }) => {
    const job = jobs.find((runningJob) => runningJob.text === text);
    if (!job) return;
    unsubscribe();
    listener(job);
  });
}
