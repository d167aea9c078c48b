import { expect, vi } from "vitest";

import type { Services } from "../src/lib/services";

/** Waits for an app dialog with the button `label`, presses it, and resolves to that dialog. */
export async function pressDialogButton({ dialogs }: Services, label: string) {
  const dialog = await vi.waitFor(
    () => {
      const [shownDialog] = dialogs.store.getState();
      expect(shownDialog?.buttons.map((button) => button.label)).toContain(label);
      return shownDialog!;
    },
    { timeout: 30_000, interval: 5 },
  );
  dialog.buttons.find((button) => button.label === label)!.onPress();
  return dialog;
}
