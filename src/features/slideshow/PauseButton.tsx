import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../../kit/controls/IconButton";
import { space } from "../../kit/theme/metrics";

/** The only control during playback. A screen reader has no other way to reach the rest. */
export function PauseButton({ onPress }: { onPress: () => void }): ReactNode {
  const { top, right } = useSafeAreaInsets();
  return (
    <View style={[styles.corner, { top, right }]}>
      <IconButton isFloating label="Pause" icon="pause-outline" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: "absolute", margin: space.md } });
