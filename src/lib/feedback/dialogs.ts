import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "../store";

interface DialogOptions {
  title: string;
  message: string;
  /** Set for a dialog that only the authenticated owner of the vault may answer. */
  isDismissedOnLock?: boolean;
}

interface DialogButton {
  label: string;
  variant: "filled" | "outlined" | "bare" | "destructive";
}

interface ChoiceRequest<Value> extends DialogOptions {
  choices: readonly (DialogButton & { value: Value })[];
}

interface ConfirmationRequest extends DialogOptions {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface PendingDialog extends DialogOptions {
  buttons: readonly (DialogButton & { onPress: () => void })[];
  onDismiss: () => void;
}

/** The app's own modal dialogs. Requests queue, and the first in the store is shown. */
export interface Dialogs {
  store: ReadonlyStore<readonly PendingDialog[]>;
  /** Resolves to the pressed choice's value, or to null when the dialog is dismissed. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  showNotice: (request: DialogOptions) => Promise<void>;
}

export function createDialogs(): Dialogs {
  const store = createStore<readonly PendingDialog[]>(() => []);

  function requestChoice<Value>({
    choices,
    ...options
  }: ChoiceRequest<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        store.setState((queue) => queue.filter((queued) => queued !== dialog), true);
        resolve(value);
      }
      const dialog: PendingDialog = {
        ...options,
        buttons: choices.map(({ label, variant, value }) => ({
          label,
          variant,
          onPress: () => closeDialog(value),
        })),
        onDismiss: () => closeDialog(null),
      };
      store.setState((queue) => [...queue, dialog], true);
    });
  }

  return {
    store,
    requestChoice,
    async requestConfirmation({ confirmLabel, isDestructive, ...options }) {
      const isConfirmed = await requestChoice({
        ...options,
        choices: [
          { label: "Cancel", variant: "bare", value: false },
          { label: confirmLabel, variant: isDestructive ? "destructive" : "filled", value: true },
        ],
      });
      return isConfirmed === true;
    },
    async showNotice(options) {
      await requestChoice({
        ...options,
        choices: [{ label: "Done", variant: "filled", value: null }],
      });
    },
  };
}
