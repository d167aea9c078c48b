import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Text } from "../controls/Text";
import { useServices } from "../hooks/use-services";
import { Dialog } from "./Dialog";

/** Renders the first request queued in `services.dialogs`. */
export function DialogHost(): ReactNode {
  const [dialog] = useStore(useServices().dialogs.store);
  if (!dialog) return null;
  return (
    <Dialog title={dialog.title} onDismiss={dialog.onDismiss} buttons={dialog.buttons}>
      <Text color="textSecondary">{dialog.message}</Text>
    </Dialog>
  );
}
