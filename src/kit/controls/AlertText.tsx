import { useEffect } from "react";
import type { ComponentProps, ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "./Text";

/** An error or a warning. It announces itself, because a phone does not announce the alert role. */
export function AlertText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const message = props.children;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Text role="alert" variant="note" color="danger" {...props} />;
}
