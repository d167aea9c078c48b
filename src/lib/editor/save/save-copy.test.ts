import { expect, test, vi } from "vitest";

import { FAULT_KINDS, SWEEP_TIMEOUT_MS, sweepFaults } from "../../../../test/fault-sweep";
import { createSolidImage, decodePixels } from "../../../../test/pixels";
import { startTestApp } from "../../../../test/test-app";
import { createEditorApp, type Edit } from "../../../../test/test-editor";
import { getStatusText, listLeftoverFiles } from "../../../../test/test-vault";
import { waitForState } from "../../../../test/wait-for-state";
import { createRecipe, rotateClockwise, setColor } from "../recipe";
import { saveCopy } from "./save-copy";

const brighten: Edit = (recipe) => setColor(recipe, { brightness: 40 });

test.each(["android", "ios"] as const)(
  "the copy keeps its name after a restart on %s",
  async (os) => {
    const { app, phone, saveEdit } = await createEditorApp({ filename: "Café 1.PNG" }, { os });
    const copy = await saveEdit(rotateClockwise);
    await app.flushValues();

    const restartedApp = await startTestApp((await phone.restart()).device);
    expect(restartedApp.library.getAsset(copy!.id)?.filename).toMatch(/^Café 1_edit_\d{13}\.jpg$/);
  },
);

test("a long name is shortened before its suffix", async () => {
  const { saveEdit } = await createEditorApp({ filename: `${"é".repeat(120)}.jpg` });
  expect((await saveEdit(rotateClockwise))?.filename).toMatch(/^é+_edit_\d{13}\.jpg$/);
});

test("saving leaves the original unchanged", async () => {
  const { asset, controls, saveEdit } = await createEditorApp();
  const originalBytes = controls.readAssetBytes(asset.id);
  await saveEdit(brighten);
  expect(controls.listAssets()).toHaveLength(2);
  expect(controls.readAssetBytes(asset.id)).toEqual(originalBytes);
});

test("Cancel in mid-render leaves no copy and no file", async () => {
  const { app, asset, controls, saveEdit } = await createEditorApp({ width: 800, height: 600 });
  const saving = saveEdit(brighten);
  const { jobs } = await waitForState(app.status.store, (state) => state.jobs[0]!.fraction > 0);
  jobs[0]!.controller.abort();

  expect(await saving).toBeNull();
  expect(controls.listAssets()).toEqual([asset]);
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test("a full disk is reported with the space to free", async () => {
  const { app, controls, saveEdit } = await createEditorApp();
  controls.setFreeBytes(0);
  await saveEdit(brighten);
  expect(getStatusText(app)).toBe("Not enough storage. Free 50.3 MB and try again.");
});

test("Try again saves the recipe of a failed save", async () => {
  const { app, controls, saveEdit } = await createEditorApp();
  controls.setFreeBytes(0);
  await saveEdit(rotateClockwise);
  controls.setFreeBytes(null);

  app.status.store.getState().message!.action!.onPress();

  await expect.poll(() => getStatusText(app)).toBe("Saved as a new copy");
  expect(controls.listAssets()[0]).toMatchObject({ width: 240, height: 320 });
});

test("a recipe is not applied to an original that was resized meanwhile", async () => {
  const { app, asset, controls, saveEdit } = await createEditorApp();
  await controls.editAsset(asset.id, {
    bytes: await createSolidImage(400, 400, "gray").jpeg().toBuffer(),
  });
  expect(await saveEdit(brighten)).toBeNull();
  expect(getStatusText(app)).toMatch(/^Another app changed the original/);
});

test("two saves decode their photos one after the other", async () => {
  const { app, controls, saveEdit } = await createEditorApp();
  const { loadImage } = app.device.imaging;
  const assetCountsAtLoad: number[] = [];
  vi.spyOn(app.device.imaging, "loadImage").mockImplementation((uri) => {
    assetCountsAtLoad.push(controls.listAssets().length);
    return loadImage(uri);
  });
  await Promise.all([saveEdit(rotateClockwise), saveEdit(rotateClockwise)]);
  expect(assetCountsAtLoad).toEqual([1, 2]);
});

test.each(FAULT_KINDS)(
  "a fault of kind %s at any device call leaves no partial file",
  async (kind) => {
    const { asset, phone } = await createEditorApp({ width: 200, height: 150 }, { os: "ios" });
    const recipe = brighten(createRecipe(asset));
    const faultPointCount = await sweepFaults({
      phone,
      kind,
      operate: ({ app }) => saveCopy(app, { asset, recipe, onView: () => {} }),
      async verify({ controls }) {
        expect(listLeftoverFiles(controls)).toEqual([]);
        for (const { id } of controls.listAssets()) {
          expect(await decodePixels(controls.readAssetBytes(id))).toMatchObject({
            width: 200,
            height: 150,
          });
        }
      },
    });
    expect(faultPointCount).toBeGreaterThan(30);
  },
  SWEEP_TIMEOUT_MS,
);
