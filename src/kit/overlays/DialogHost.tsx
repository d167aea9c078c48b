import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { useServices } from "../hooks/use-services";
import { Dialog } from "./Dialog";

/** Renders the first request queued in `services.dialogs`. */
export function DialogHost(): ReactNode {
  const [dialog] = useStore(useServices().dialogs.store);
  if (!dialog) return null;
  const buttons = dialog.buttons.map((button) => <Button key={button.label} {...button} />);
  return (
    <Dialog title={dialog.title} onDismiss={dialog.onDismiss} buttons={buttons}>
      <Text color="textSecondary">{dialog.message}</Text>
    </Dialog>
  );
}
