import { usePreventRemove } from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";

import { useServices } from "../../kit/hooks/use-services";
import { useAppNavigation } from "../../kit/routes";
import { hasChanges } from "../../lib/editor/recipe";
import { saveCopy } from "../../lib/editor/save/save-copy";
import type { EditorSession } from "../../lib/editor/session";

/**
 * Asks before Cancel or Android's back button discards an edit. Returns the handler of Save,
 * which is undefined while there is no edit.
 */
export function useEditorExit({ asset, history }: EditorSession): (() => void) | undefined {
  const services = useServices();
  const navigation = useAppNavigation();
  const isEdited = useStore(history.store, ({ recipe }) => hasChanges(recipe));
  const isSavingRef = useRef(false);

  // The open editor takes over a restored recipe, so the status line's Try again is obsolete.
  useEffect(() => {
    if (services.unsavedEdits.findRecipe(asset)) services.status.dismissMessage();
    services.unsavedEdits.discardRecipe(asset);
  }, [services, asset]);

  async function confirmDiscard(action: NavigationAction): Promise<void> {
    const shouldDiscard = await services.dialogs.requestChoice({
      title: "Discard your edits?",
      message: "No copy will be saved, and the original stays unchanged.",
      choices: [
        { label: "Keep editing", variant: "bare", value: false },
        { label: "Discard", variant: "destructive", value: true },
      ],
    });
    if (shouldDiscard) navigation.dispatch(action);
  }

  usePreventRemove(isEdited, ({ data }) => {
    if (isSavingRef.current) navigation.dispatch(data.action);
    else void confirmDiscard(data.action);
  });

  function handleSave(): void {
    // A second tap can arrive while the screen is closing.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    navigation.goBack();
    void saveCopy(services, {
      asset,
      recipe: history.store.getState().recipe,
      onView: ({ id }) => navigation.push("Viewer", { source: { kind: "all" }, assetId: id }),
    });
  }

  return isEdited ? handleSave : undefined;
}
