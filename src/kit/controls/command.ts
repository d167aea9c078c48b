import type { ColorName } from "../theme/palettes";
import type { IconName } from "./Icon";

/** A command shown as an icon button, a toolbar button or a menu row. */
export interface Command {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function getCommandColor({ isDisabled, isDestructive }: Command): ColorName {
  if (isDisabled) return "textDisabled";
  return isDestructive ? "danger" : "text";
}
