import type { AppState, OperatingSystem } from "../../../src/device/system";

/** Derives the app state from the user's app switching and the system prompts that are open. */
export class Lifecycle {
  appState: AppState = "active";
  isSwitchedAway = false;
  private openPromptCount = 0;

  constructor(
    private readonly os: OperatingSystem,
    private readonly onChange: (appState: AppState) => void,
  ) {}

  setSwitchedAway(isSwitchedAway: boolean): void {
    this.isSwitchedAway = isSwitchedAway;
    this.updateAppState();
  }

  async runInterrupted<Result>(task: () => Promise<Result>): Promise<Result> {
    this.openPromptCount++;
    this.updateAppState();
    try {
      return await task();
    } finally {
      this.openPromptCount--;
      this.updateAppState();
    }
  }

  private computeAppState(): AppState {
    if (this.isSwitchedAway) return "background";
    if (this.openPromptCount === 0) return "active";
    return this.os === "ios" ? "inactive" : "background";
  }

  private updateAppState(): void {
    const appState = this.computeAppState();
    if (appState === this.appState) return;
    this.appState = appState;
    this.onChange(appState);
  }
}
