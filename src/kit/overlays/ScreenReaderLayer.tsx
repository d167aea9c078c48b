import { useEffect, useId } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

/** The ids of the mounted layers, lowest first. */
const layerIds = createStore<readonly string[]>(() => []);

/**
 * Hides `children` from screen readers while a later layer is mounted. Paper's own modal flag has
 * no effect on Android, and on iOS it hides only the modal's siblings.
 */
export function ScreenReaderLayer({ children }: { children: ReactNode }): ReactNode {
  const layerId = useId();
  const isCovered = useStore(layerIds, (ids) => ids.slice(0, -1).includes(layerId));

  useEffect(() => {
    layerIds.setState((ids) => [...ids, layerId], true);
    return () => layerIds.setState((ids) => ids.filter((id) => id !== layerId), true);
  }, [layerId]);

  return (
    <View
      // A flattened view would reparent its native children whenever it becomes covered.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
