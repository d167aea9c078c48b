import type { ReactNode } from "react";

import { radius, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** "checkbox" and "radio" announce `isSelected`. A "button" states its value in `label`. */
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="note" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={size.smallIcon} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingHorizontal: space.md,
    borderColor: palette.border,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  selected: { backgroundColor: palette.selection, borderColor: palette.text },
  label: { flexShrink: 1 },
}));
