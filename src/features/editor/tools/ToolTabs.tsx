import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../kit/controls/Icon";
import { Text } from "../../../kit/controls/Text";
import { Touchable } from "../../../kit/controls/Touchable";
import { size, space } from "../../../kit/theme/metrics";
import { usePalette } from "../../../kit/theme/theme";
import { createThemedStyles } from "../../../kit/theme/themed-styles";

const TOOLS = [
  { name: "crop", label: "Crop", icon: "crop-outline" },
  { name: "filters", label: "Filters", icon: "color-filter-outline" },
  { name: "adjust", label: "Adjust", icon: "options-outline" },
  { name: "draw", label: "Draw", icon: "brush-outline" },
] as const;

export type ToolName = (typeof TOOLS)[number]["name"];

interface ToolTabsProps {
  value: ToolName;
  onChange: (tool: ToolName) => void;
}

export function ToolTabs({ value, onChange }: ToolTabsProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="tablist" aria-label="Tools" style={styles.bar}>
      {TOOLS.map(({ name, label, icon }) => {
        const isSelected = name === value;
        const color = isSelected ? "text" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(name)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={icon} color={palette[color]} />
            <Text variant="caption" color={color}>
              {label}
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
    justifyContent: "center",
    borderTopColor: palette.divider,
    borderTopWidth: size.border,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs / 2,
    maxWidth: size.maxContentWidth / TOOLS.length,
    minHeight: size.bar,
  },
  indicator: {
    position: "absolute",
    top: -size.border,
    width: space.xxl,
    height: 2 * size.border,
    backgroundColor: palette.text,
  },
}));
