import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../kit/controls/Button";
import { Icon } from "../../kit/controls/Icon";
import { IconButton } from "../../kit/controls/IconButton";
import { Touchable } from "../../kit/controls/Touchable";
import { Header } from "../../kit/layout/Header";
import { useAppNavigation } from "../../kit/routes";
import { size, space } from "../../kit/theme/metrics";
import { usePalette } from "../../kit/theme/theme";
import type { EditHistory } from "../../lib/editor/history";

interface EditorHeaderProps {
  history: EditHistory;
  /** Undefined while there is no edit. */
  onSave: (() => void) | undefined;
  onComparingChange: (isComparing: boolean) => void;
}

export function CancelButton(): ReactNode {
  const navigation = useAppNavigation();
  return <Button variant="bare" label="Cancel" onPress={() => navigation.goBack()} />;
}

export function EditorHeader({ history, onSave, onComparingChange }: EditorHeaderProps): ReactNode {
  const palette = usePalette();
  const canUndo = useStore(history.store, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(history.store, ({ redoStack }) => redoStack.length > 0);
  const commands = (
    <View style={styles.commands}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        isDisabled={!canUndo}
        onPress={history.undoChange}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        isDisabled={!canRedo}
        onPress={history.redoChange}
      />
      <Touchable
        aria-label="Hold to compare"
        disabled={!onSave}
        onPressIn={() => onComparingChange(true)}
        onPressOut={() => onComparingChange(false)}
        style={styles.compare}
      >
        <Icon name="eye-outline" color={onSave ? palette.text : palette.textDisabled} />
      </Touchable>
    </View>
  );
  return (
    <Header leading={<CancelButton />} title={commands}>
      <Button
        variant={onSave ? "filled" : "outlined"}
        label="Save"
        isDisabled={!onSave}
        onPress={() => onSave?.()}
        style={styles.save}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  commands: { flexDirection: "row", justifyContent: "center" },
  compare: {
    alignItems: "center",
    justifyContent: "center",
    width: size.touchTarget,
    height: size.touchTarget,
  },
  // Both variants get a border, so that the row does not shift when the variant changes.
  save: { marginEnd: space.sm, borderWidth: size.border },
});
