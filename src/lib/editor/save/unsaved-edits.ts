import type { MediaRef } from "../../../device/media";
import type { Recipe } from "../recipe";

/** Recipes whose save failed or was cancelled. They last until the app exits. */
export interface UnsavedEdits {
  /** Returns undefined once the asset has been modified, because the recipe no longer fits it. */
  findRecipe: (asset: MediaRef) => Recipe | undefined;
  keepRecipe: (asset: MediaRef, recipe: Recipe) => void;
  discardRecipe: (asset: MediaRef) => void;
}

export function createUnsavedEdits(): UnsavedEdits {
  const recipesByKey = new Map<string, Recipe>();
  const getKey = (asset: MediaRef): string => `${asset.id}@${asset.modificationTime}`;
  return {
    findRecipe: (asset) => recipesByKey.get(getKey(asset)),
    keepRecipe: (asset, recipe) => void recipesByKey.set(getKey(asset), recipe),
    discardRecipe: (asset) => void recipesByKey.delete(getKey(asset)),
  };
}
