import type { ViewProps } from "react-native";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Returns the props that make a view one slider for a screen reader. */
export function getAdjustableProps(onAdjust: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // `role: "slider"` does not set the iOS trait that enables the actions.
    accessibilityRole: "adjustable",
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
