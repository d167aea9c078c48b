import type { ReactNode } from "react";
import { IconButton as PaperIconButton } from "react-native-paper";

import { radius, size } from "../theme/metrics";
import { usePalette } from "../theme/theme";
import { createThemedStyles } from "../theme/themed-styles";
import { getCommandColor } from "./command";
import type { Command } from "./command";
import { Icon } from "./Icon";

interface IconButtonProps extends Command {
  /** Adds a fill and a border, for a button drawn over photos. */
  isFloating?: boolean;
}

export function IconButton({ isFloating, ...command }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[getCommandColor(command)];
  return (
    <PaperIconButton
      accessibilityLabel={command.label}
      icon={() => <Icon name={command.icon} color={color} />}
      disabled={command.isDisabled}
      hitSlop={0}
      onPress={() => command.onPress()}
      style={[styles.button, isFloating && styles.floating]}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    margin: 0,
    borderRadius: radius.control,
  },
  floating: {
    width: size.touchTarget + 2 * size.border,
    height: size.touchTarget + 2 * size.border,
    backgroundColor: palette.surfaceOverlay,
    borderColor: palette.border,
    borderWidth: size.border,
  },
}));
