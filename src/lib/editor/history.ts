import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { ReadonlyStore } from "../store";
import type { Recipe } from "./recipe";

interface HistoryState {
  recipe: Recipe;
  undoStack: readonly Recipe[];
  redoStack: readonly Recipe[];
}

export interface EditHistory {
  store: ReadonlyStore<HistoryState>;
  /** Consecutive changes with the same `groupKey`, such as one slider drag, are one undo step. */
  applyChange: (change: (recipe: Recipe) => Recipe, groupKey?: string) => void;
  endGroup: () => void;
  undoChange: () => void;
  redoChange: () => void;
}

const EDITABLE_FIELDS = ["crop", "aspect", "orientation", "color", "marks"] as const;

export function createEditHistory(initialRecipe: Recipe): EditHistory {
  const store = createStore<HistoryState>(() => ({
    recipe: initialRecipe,
    undoStack: [],
    redoStack: [],
  }));
  let openGroupKey: string | undefined;

  function endGroup(): void {
    openGroupKey = undefined;
  }

  return {
    store,
    applyChange(change, groupKey) {
      const { recipe, undoStack } = store.getState();
      const nextRecipe = change(recipe);
      if (EDITABLE_FIELDS.every((field) => shallow(recipe[field], nextRecipe[field]))) return;
      const isGrouped = groupKey !== undefined && groupKey === openGroupKey;
      openGroupKey = groupKey;
      store.setState({
        recipe: nextRecipe,
        undoStack: isGrouped ? undoStack : [...undoStack, recipe],
        redoStack: [],
      });
    },
    endGroup,
    undoChange() {
      const { recipe, undoStack, redoStack } = store.getState();
      const previousRecipe = undoStack.at(-1);
      if (!previousRecipe) return;
      endGroup();
      store.setState({
        recipe: previousRecipe,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, recipe],
      });
    },
    redoChange() {
      const { recipe, undoStack, redoStack } = store.getState();
      const nextRecipe = redoStack.at(-1);
      if (!nextRecipe) return;
      store.setState({
        recipe: nextRecipe,
        undoStack: [...undoStack, recipe],
        redoStack: redoStack.slice(0, -1),
      });
    },
  };
}
