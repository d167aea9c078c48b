import { expect, onTestFinished, test, vi } from "vitest";

import { decodePixels, getPsnr } from "../../../test/pixels";
import { createEditorApp } from "../../../test/test-editor";
import { listLeftoverFiles } from "../../../test/test-vault";
import { waitForState } from "../../../test/wait-for-state";
import { type ColorSettings, FILTER_NAMES, NEUTRAL_COLOR } from "./color-matrix";
import { describeFailure } from "./describe-failure";
import type { PreviewFrame } from "./preview/region-copy";
import { createRecipe, rotateClockwise, setColor, setCrop } from "./recipe";
import { openEditorSession } from "./session";

const COLOR: ColorSettings = { filter: "vivid", brightness: -20, contrast: 30, saturation: 10 };
const REGION = { x: 100, y: 50, width: 480, height: 360 };

async function openTestSession() {
  const editorApp = await createEditorApp({ width: 640, height: 480 }, { os: "ios" });
  const session = await openEditorSession(editorApp.app, editorApp.asset.id);
  onTestFinished(session.release);
  const { preview } = session;
  function renderPreview(color: ColorSettings, isEditingColor = false) {
    preview.requestFrame({ region: REGION, color, isEditingColor });
    return waitForState(preview.store, ({ renderStatus }) => renderStatus !== "rendering");
  }
  return { ...editorApp, session, preview, renderPreview };
}

function decodeFrame({ uri }: PreviewFrame) {
  return decodePixels(Buffer.from(uri.split(",")[1]!, "base64"));
}

test("the preview at rest has the pixels of the saved copy", async () => {
  const { controls, renderPreview, saveEdit } = await openTestSession();
  const { frame } = await renderPreview(COLOR);
  const copy = await saveEdit((recipe) => setColor(setCrop(recipe, REGION), COLOR));
  const savedPixels = await decodePixels(controls.readAssetBytes(copy!.id));
  expect(getPsnr(await decodeFrame(frame), savedPixels)).toBe(Infinity);
});

test("a small frame precedes the screen-sized one", async () => {
  const { preview, renderPreview } = await openTestSession();
  const draft = waitForState(preview.store, ({ frame }) => frame !== preview.originalFrame);
  const { frame } = await renderPreview(COLOR);
  expect((await decodeFrame((await draft).frame)).width).toBeLessThan(REGION.width);
  expect((await decodeFrame(frame)).width).toBe(REGION.width);
});

test("a burst of requests ends on the frame of the last one", async () => {
  const { renderPreview } = await openTestSession();
  const { frame: expectedFrame } = await renderPreview(COLOR);
  await renderPreview(NEUTRAL_COLOR);
  for (let brightness = 1; brightness <= 50; brightness++)
    void renderPreview({ ...COLOR, brightness });
  expect((await renderPreview(COLOR)).frame).toEqual(expectedFrame);
});

test("a request that changes no pixel keeps the screen-sized frame", async () => {
  const { preview, renderPreview } = await openTestSession();
  const frames = new Set([(await renderPreview(COLOR)).frame]);
  preview.store.subscribe(({ frame }) => frames.add(frame));
  await renderPreview(COLOR);
  expect(frames.size).toBe(1);
});

test("each filter gets a distinct frame of the photo", async () => {
  const { renderPreview } = await openTestSession();
  const { filterFrames } = await renderPreview(NEUTRAL_COLOR, true);
  expect(new Set(Object.values(filterFrames).map(({ uri }) => uri)).size).toBe(FILTER_NAMES.length);
});

test("the preview recovers from a failed frame", async () => {
  const { controls, renderPreview } = await openTestSession();
  controls.setFreeBytes(0);
  expect((await renderPreview(COLOR)).renderStatus).toBe("failed");
  controls.setFreeBytes(null);
  expect((await renderPreview(COLOR)).renderStatus).toBe("ready");
});

test("releasing the session in mid-render leaves no file", async () => {
  const { controls, preview, renderPreview, session } = await openTestSession();
  void renderPreview(COLOR, true);
  await waitForState(preview.store, ({ filterFrames }) => "mono" in filterFrames);
  await session.release();
  expect(listLeftoverFiles(controls)).toEqual([]);
});

test("a new session restores the recipe of a failed save", async () => {
  const { app, asset, controls, saveEdit } = await createEditorApp();
  controls.setFreeBytes(0);
  await saveEdit(rotateClockwise);
  controls.setFreeBytes(null);

  const { history } = await openEditorSession(app, asset.id);
  expect(history.store.getState().recipe).toEqual(rotateClockwise(createRecipe(asset)));
});

test.each([
  [10_000, 10_000, "This photo is too large. Choose one under 100 megapixels."],
  [1000, 70_000, "This photo is too long. Choose one under 65,500 pixels a side."],
])("a %ix%i photo is refused before it is decoded", async (width, height, expectedText) => {
  const { app, controls } = await createEditorApp();
  const [asset] = await controls.addAssets(1, () => ({ width, height }));
  await app.library.refreshAssets();
  const loadImage = vi.spyOn(app.device.imaging, "loadImage");

  expect(await openEditorSession(app, asset!.id).catch(describeFailure)).toBe(expectedText);
  expect(loadImage).not.toHaveBeenCalled();
});

test("a photo that is only in iCloud is refused without a download", async () => {
  const { app, asset, controls } = await createEditorApp({ isInCloud: true }, { os: "ios" });
  expect(await openEditorSession(app, asset.id).catch(describeFailure)).toMatch(/only in iCloud/);
  expect(controls.listCloudDownloads()).toEqual([]);
});

test("a video is refused", async () => {
  const { app, asset } = await createEditorApp({ sourcePath: "dev/samples/clips/sea.mp4" });
  await expect(openEditorSession(app, asset.id)).rejects.toThrow("not a library photo");
});
