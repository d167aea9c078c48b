import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../../kit/controls/Icon";
import { useAppState } from "../../kit/hooks/use-app-state";
import { useServices } from "../../kit/hooks/use-services";
import { space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";

/**
 * Covers an unlocked vault screen whenever the app is not active, so that the system's snapshot
 * shows nothing. It mounts after Paper's portal host, because sheets and dialogs name items too.
 */
export function AppSwitcherCover(): ReactNode {
  const styles = useStyles();
  const { vault } = useServices();
  const isUnlocked = useStore(vault.store, (state) => state.session !== null);
  const isVaultMounted = useStore(vault.captureBlock.store, (state) => state.holderCount > 0);
  const isActive = useAppState() === "active";
  if (isActive || !isUnlocked || !isVaultMounted) return null;
  return (
    <View testID="app-switcher-cover" style={styles.cover}>
      <Icon name="lock-closed-outline" size={space.xxl} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.background,
  },
}));
