import type { ReactNode } from "react";
import { View } from "react-native";

import { getCommandColor } from "../controls/command";
import type { Command } from "../controls/command";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { Touchable } from "../controls/Touchable";
import { size, space } from "../theme/metrics";
import { usePalette } from "../theme/theme";
import { createThemedStyles } from "../theme/themed-styles";

/** The bottom row of labelled commands, for a selection or the viewer. */
export function Toolbar({ commands }: { commands: readonly Command[] }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="toolbar" style={styles.bar}>
      {commands.map((command) => {
        const color = getCommandColor(command);
        return (
          <Touchable
            key={command.label}
            disabled={command.isDisabled}
            onPress={command.onPress}
            style={[styles.command, command.label.includes(" ") && styles.wrappingCommand]}
          >
            <Icon name={command.icon} color={palette[color]} />
            <Text variant="caption" color={color} isCentered>
              {command.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    minHeight: size.bar,
    paddingHorizontal: space.xs,
    backgroundColor: palette.background,
    borderTopColor: palette.divider,
    borderTopWidth: size.border,
  },
  command: {
    flexGrow: 1,
    alignItems: "center",
    gap: space.xs / 2,
    minWidth: size.touchTarget,
    paddingHorizontal: space.xs / 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  // A one-word label keeps its width, because it would break in the middle of the word.
  wrappingCommand: { flexShrink: 1, paddingHorizontal: space.md / 2 },
}));
