import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../hooks/use-services";

const MESSAGE_TIMEOUT_MS = 8000;

/**
 * Announces each status message and expires it, unless it is an error. It is mounted outside the
 * screens, so that navigating neither repeats the announcement nor restarts the timeout.
 */
export function StatusMessageHost(): null {
  const { store, dismissMessage } = useServices().status;
  const message = useStore(store, (state) => state.message);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    if (message.isError) return undefined;
    const timer = setTimeout(dismissMessage, MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message, dismissMessage]);

  return null;
}
