import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../controls/Icon";
import { radius, size, space } from "../theme/metrics";
import { onPhotoColors } from "../theme/palettes";
import { usePalette } from "../theme/theme";
import { createThemedStyles } from "../theme/themed-styles";

const CIRCLE_SIZE = 20;
const GLYPH_SIZE = 14;

interface SelectionCheckProps {
  isSelected: boolean;
  /** Positions the check in the top trailing corner of a tile. */
  isOnPhoto?: boolean;
}

export function SelectionCheck({ isSelected, isOnPhoto }: SelectionCheckProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.circle, isOnPhoto && styles.onPhoto, isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark-sharp" size={GLYPH_SIZE} color={palette.background} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderColor: palette.textTertiary,
    borderRadius: radius.round,
    borderWidth: size.border,
  },
  onPhoto: {
    position: "absolute",
    top: space.sm,
    end: space.sm,
    backgroundColor: onPhotoColors.faintBackground,
    borderColor: onPhotoColors.foreground,
  },
  selected: { backgroundColor: palette.text, borderColor: palette.background },
}));
