import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "../store";

interface DialogText {
  title: string;
  message: string;
}

interface DialogButton {
  label: string;
  variant: "filled" | "outlined" | "bare" | "destructive";
}

interface ChoiceRequest<Value> extends DialogText {
  choices: readonly (DialogButton & { value: Value })[];
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface PendingDialog extends DialogText {
  buttons: readonly (DialogButton & { onPress: () => void })[];
  onDismiss: () => void;
}

/** The app's own modal dialogs. Requests queue, and the first in the store is shown. */
export interface Dialogs {
  store: ReadonlyStore<readonly PendingDialog[]>;
  /** Resolves to the pressed choice's value, or to null when the dialog is dismissed. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  showNotice: (request: DialogText) => Promise<void>;
  dismissAll: () => void;
}

export function createDialogs(): Dialogs {
  const store = createStore<readonly PendingDialog[]>(() => []);

  function requestChoice<Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        store.setState((queue) => queue.filter((queued) => queued !== dialog), true);
        resolve(value);
      }
      const dialog: PendingDialog = {
        title: request.title,
        message: request.message,
        buttons: request.choices.map(({ label, variant, value }) => ({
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
    async requestConfirmation({ confirmLabel, isDestructive, ...text }) {
      const isConfirmed = await requestChoice({
        ...text,
        choices: [
          { label: "Cancel", variant: "bare", value: false },
          { label: confirmLabel, variant: isDestructive ? "destructive" : "filled", value: true },
        ],
      });
      return isConfirmed === true;
    },
    async showNotice(text) {
      await requestChoice({
        ...text,
        choices: [{ label: "Done", variant: "filled", value: null }],
      });
    },
    dismissAll() {
      for (const dialog of store.getState()) dialog.onDismiss();
    },
  };
}
