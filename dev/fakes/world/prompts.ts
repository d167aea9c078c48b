import type { Lifecycle } from "./lifecycle";

/** The first button of each prompt approves, and the last one dismisses. */
const PROMPT_BUTTONS = {
  access: ["Allow all", "Select photos", "Don't allow"],
  settings: ["Allow all", "Select photos", "Don't allow", "Cancel"],
  selectPhotos: ["Done", "Cancel"],
  authenticate: ["Authenticate", "Cancel"],
  delete: ["Delete", "Cancel"],
  share: ["Share", "Cancel"],
  pickFile: ["Open", "Cancel"],
  pickDirectory: ["Use this folder", "Cancel"],
} as const;

export type PromptKind = keyof typeof PROMPT_BUTTONS;
export type PromptButton = (typeof PROMPT_BUTTONS)[PromptKind][number];

export interface PromptOption {
  id: string;
  label: string;
  isSelected: boolean;
  thumbnailUri?: string;
}

export interface SystemPrompt {
  kind: PromptKind;
  message: string;
  buttons: readonly PromptButton[];
  /** Assets for "selectPhotos", and files for "pickFile". */
  options: readonly PromptOption[];
}

export interface PromptAnswer {
  button: PromptButton;
  selectedIds?: readonly string[];
}

type PromptResponse = PromptButton | PromptAnswer;
type PromptHandler = (prompt: SystemPrompt) => PromptResponse | Promise<PromptResponse>;
/** A handler runs while the prompt is open, so it can change the world before it answers. */
export type PromptScript = PromptResponse | PromptHandler;

export interface PromptLogEntry {
  kind: PromptKind;
  message: string;
  /** Null while the prompt is open. */
  button: PromptButton | null;
}

/**
 * Answers each system prompt from the first source that exists: a one-time script, a standing
 * script, the presenter (a connected page), or the approving button.
 */
export class Prompts {
  readonly log: PromptLogEntry[] = [];
  presenter: PromptHandler | null = null;
  private readonly queuedScripts: Partial<Record<PromptKind, PromptScript[]>> = {};
  private readonly standingScripts: Partial<Record<PromptKind, PromptScript | null>> = {};

  constructor(private readonly lifecycle: Lifecycle) {}

  queueScript(kind: PromptKind, script: PromptScript): void {
    (this.queuedScripts[kind] ??= []).push(script);
  }

  setStandingScript(kind: PromptKind, script: PromptScript | null): void {
    this.standingScripts[kind] = script;
  }

  showPrompt(
    kind: PromptKind,
    message: string,
    options: readonly PromptOption[] = [],
  ): Promise<Required<PromptAnswer>> {
    const buttons = PROMPT_BUTTONS[kind];
    const logEntry: PromptLogEntry = { kind, message, button: null };
    this.log.push(logEntry);
    const script =
      this.queuedScripts[kind]?.shift() ??
      this.standingScripts[kind] ??
      this.presenter ??
      buttons[0];
    const handler = typeof script === "function" ? script : (): PromptResponse => script;

    return this.lifecycle.runInterrupted(async () => {
      const response = await handler({ kind, message, buttons, options });
      const answer: PromptAnswer = typeof response === "string" ? { button: response } : response;
      logEntry.button = answer.button;
      const preselectedIds = options.filter((option) => option.isSelected).map(({ id }) => id);
      return { button: answer.button, selectedIds: answer.selectedIds ?? preselectedIds };
    });
  }
}
