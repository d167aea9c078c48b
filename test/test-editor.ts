import type { AssetInput } from "../dev/fakes/library/stored-assets";
import { createRecipe, type Recipe } from "../src/lib/editor/recipe";
import { saveCopy } from "../src/lib/editor/save/save-copy";
import { startTestApp } from "./test-app";
import { createTestPhone, type TestPhoneOptions } from "./test-phone";

export type Edit = (recipe: Recipe) => Recipe;

/** Starts the app on a library of one photo. */
export async function createEditorApp(input: AssetInput = {}, options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const { controls } = phone;
  const asset = await controls.addAsset(input);
  const app = await startTestApp(phone.device);
  const saveEdit = (edit: Edit) =>
    saveCopy(app, { asset, recipe: edit(createRecipe(asset)), onView: () => {} });
  return { app, asset, controls, phone, saveEdit };
}

/** Resolves to the JPEG file that saving `edit` adds to the library. */
export async function saveEditedFile(input: AssetInput, edit: Edit): Promise<Buffer> {
  const { controls, saveEdit } = await createEditorApp(input);
  const copy = await saveEdit(edit);
  if (!copy) throw new Error("saveCopy resolved to null.");
  return controls.readAssetBytes(copy.id);
}
