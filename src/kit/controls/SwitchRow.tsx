import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch. The whole row is its touch target. */
export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      description={description}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: size.touchTarget,
    padding: space.xs,
    borderColor: palette.textTertiary,
    borderRadius: radius.round,
    borderWidth: size.border,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.text, borderColor: palette.text },
  thumb: {
    width: space.lg,
    height: space.lg,
    backgroundColor: palette.textTertiary,
    borderRadius: radius.round,
  },
  thumbOn: { backgroundColor: palette.background },
}));
