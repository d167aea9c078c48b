import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "../../kit/hooks/use-services";
import { useAppNavigation } from "../../kit/routes";

interface LeaveWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

/**
 * Asks before the screen closes while there is a `warning`, and calls `onLeave` once it has closed.
 * Call it outside `VaultGate`, so that a lock does not count as leaving.
 */
export function useLeaveGuard(warning: LeaveWarning | null, onLeave: () => Promise<void>): void {
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  usePreventRemove(warning !== null, ({ data }) => {
    if (!warning) return;
    void dialogs
      .requestConfirmation({ ...warning, isDestructive: true })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  useEffect(() => () => void onLeave(), [onLeave]);
}
