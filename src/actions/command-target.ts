import type { MediaRef } from "../device/media";

/** The assets that a command acts on: a grid's selection, or the viewer's current asset. */
export interface CommandTarget {
  assetIds: ReadonlySet<string>;
  /** Called on press only, because it may scan the whole list. */
  getAssets: () => readonly MediaRef[];
  /** Called once the command has been accepted, and not when the user cancels it. */
  onAccepted?: () => void;
}
