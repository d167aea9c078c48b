import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { getAdjacentRowHeight } from "../../lib/grid/row-height";
import { useServices } from "../hooks/use-services";
import { MenuButton } from "../overlays/MenuButton";
import type { MenuCommand } from "../overlays/MenuButton";
import { space } from "../theme/metrics";

/** The button equivalents of the grid's gestures. */
export function GridMenu({ onSelect }: { onSelect: () => void }): ReactNode {
  const { settings } = useServices();
  const rowHeight = useStore(settings.store, (values) => values.gridRowHeight);

  function createResizeAction(
    step: 1 | -1,
    limitText: string,
  ): Omit<MenuCommand, "label" | "icon"> {
    const gridRowHeight = getAdjacentRowHeight(rowHeight, step) ?? rowHeight;
    const isDisabled = gridRowHeight === rowHeight;
    return {
      isDisabled,
      description: isDisabled ? limitText : undefined,
      onPress: () => settings.updateSettings({ gridRowHeight }),
    };
  }

  const commands: MenuCommand[] = [
    { label: "Select items", icon: "checkmark-circle-outline", onPress: onSelect },
    { label: "Larger tiles", icon: "add-outline", ...createResizeAction(1, "Already the largest") },
    {
      label: "Smaller tiles",
      icon: "remove-outline",
      ...createResizeAction(-1, "Already the smallest"),
    },
  ];
  return (
    <View style={styles.position}>
      <MenuButton label="Grid options" icon="grid-outline" isFloating commands={commands} />
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", bottom: space.md, start: space.md },
});
