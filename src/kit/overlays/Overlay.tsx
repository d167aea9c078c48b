import { useLayoutEffect } from "react";
import type { ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, useWindowDimensions, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { Modal, Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayoutSize } from "../hooks/use-layout-size";
import { durationMs, OVERLAY_SHADOW, size, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { ScreenReaderLayer } from "./ScreenReaderLayer";

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onDismiss: () => void;
  /** Positions the surface inside the safe area. */
  containerStyle: StyleProp<ViewStyle>;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A modal surface, shown while it is mounted. It is drawn in the app's own view tree, because a
 * native modal would escape the vault's screen capture protection and the app switcher cover.
 */
export function Overlay({
  label,
  onDismiss,
  containerStyle,
  surfaceStyle,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [availableSize, handleLayout] = useLayoutSize();
  // On iOS, Paper wraps the content in a view that does not shrink, so the limit is explicit.
  const maxHeight = (availableSize?.height ?? windowHeight) - top - bottom - 2 * space.page;
  // `KeyboardAvoidingView` misses a keyboard that is already open. The portal's content mounts
  // after this effect, so an `autoFocus` field in it keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <ScreenReaderLayer>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Animated.View
            entering={FadeIn.duration(durationMs.change)}
            onLayout={handleLayout}
            style={styles.fill}
          >
            <Modal
              visible
              onDismiss={onDismiss}
              overlayAccessibilityLabel="Close"
              // Paper applies the top and bottom insets only.
              style={[{ marginLeft: left, marginRight: right }, containerStyle]}
              contentContainerStyle={styles.content}
            >
              <View
                role="dialog"
                aria-modal
                aria-label={label}
                style={[styles.surface, { maxHeight }, surfaceStyle]}
              >
                {children}
              </View>
            </Modal>
          </Animated.View>
        </KeyboardAvoidingView>
      </ScreenReaderLayer>
    </Portal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fill: { flex: 1 },
  content: { shadowColor: "transparent" },
  surface: {
    alignSelf: "center",
    width: "100%",
    backgroundColor: palette.surfaceOverlay,
    borderColor: palette.border,
    borderWidth: size.border,
    boxShadow: OVERLAY_SHADOW,
  },
}));
