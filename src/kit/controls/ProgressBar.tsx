import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/themed-styles";

const BAR_HEIGHT = 2;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  // A job of zero bytes reports 0 / 0.
  const percent = Math.min(100, Math.round(fraction * 100) || 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: BAR_HEIGHT, backgroundColor: palette.border },
  fill: { height: BAR_HEIGHT, backgroundColor: palette.text },
}));
