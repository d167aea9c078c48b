import type { AppState, System } from "../../../device/system";

/** Android reports a prompt's result shortly before it reports the app as active again. */
const PROMPT_RETURN_TIMEOUT_MS = 2000;

interface Countdown {
  wallTime: number;
  monotonicTime: number;
  delayMs: number;
  timer: ReturnType<typeof setTimeout>;
}

export interface AutoLock {
  /** Runs an authentication prompt, which on Android is indistinguishable from leaving the app. */
  runPrompt: (task: () => Promise<void>) => Promise<void>;
  stopWatching: () => void;
}

/** Calls `lock` once the app has been in the background for `getDelayMs()`. */
export function watchAutoLock(
  system: System,
  getDelayMs: () => number,
  lock: () => void,
): AutoLock {
  let countdown: Countdown | null = null;
  let openPromptCount = 0;

  function startCountdown(delayMs: number): void {
    countdown ??= {
      wallTime: system.getCurrentTime(),
      monotonicTime: system.getMonotonicTime(),
      delayMs,
      timer: setTimeout(lock, delayMs),
    };
  }

  function cancelCountdown(): void {
    clearTimeout(countdown?.timer);
    countdown = null;
  }

  /** Timers stop in the background, so both clocks are compared on return. */
  function hasExpired({ wallTime, monotonicTime, delayMs }: Countdown): boolean {
    const wallElapsedMs = system.getCurrentTime() - wallTime;
    const monotonicElapsedMs = system.getMonotonicTime() - monotonicTime;
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) > delayMs;
  }

  function handleAppState(state: AppState): void {
    if (state === "active") {
      if (countdown && hasExpired(countdown)) lock();
      cancelCountdown();
    } else if (state === "background" && openPromptCount === 0) {
      if (getDelayMs() === 0) lock();
      else startCountdown(getDelayMs());
    }
  }

  const unsubscribe = system.addAppStateListener(handleAppState);
  return {
    async runPrompt(task) {
      openPromptCount += 1;
      try {
        await task();
      } finally {
        openPromptCount -= 1;
        if (system.getAppState() === "background") {
          startCountdown(Math.max(getDelayMs(), PROMPT_RETURN_TIMEOUT_MS));
        }
      }
    },
    stopWatching() {
      unsubscribe();
      cancelCountdown();
    },
  };
}
