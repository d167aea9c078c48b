import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "../../lib/viewer/geometry";
import { useLayoutSize } from "../hooks/use-layout-size";
import { useAppNavigation } from "../routes";
import { viewerPalette } from "../theme/palettes";
import { ViewerTheme } from "../theme/ViewerTheme";

interface StageProps {
  /** Closes the screen, as soon as it has focus. */
  isEmpty: boolean;
  renderContent: (viewport: Size) => ReactNode;
}

/** The dark, full-screen frame of the viewer and the slideshow. */
export function Stage({ isEmpty, renderContent }: StageProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [viewport, handleLayout] = useLayoutSize();

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  return (
    <ViewerTheme>
      <View onLayout={handleLayout} style={styles.stage}>
        {viewport && renderContent(viewport)}
      </View>
    </ViewerTheme>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", backgroundColor: viewerPalette.background },
});
