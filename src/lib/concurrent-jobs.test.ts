import { describe, expect, test, vi } from "vitest";

import { createBackupBytes, PASSWORD } from "../../test/backup-files";
import { runAtProgress } from "../../test/run-at-progress";
import { startAppWithAssets } from "../../test/test-app";
import {
  addVaultItems,
  createAppWithItems,
  createItems,
  hashItems,
  pickBackup,
} from "../../test/test-backup";
import { createCopies, scanLibrary } from "../../test/test-cleaner";
import { pressDialogButton } from "../../test/test-dialogs";
import { createEditorApp } from "../../test/test-editor";
import {
  addPhotos,
  answerDialogs,
  createVaultApp,
  getStatusText,
  hashLibraryContents,
  hashVaultContents,
  listVaultItems,
  unlockVault,
} from "../../test/test-vault";
import { waitForState } from "../../test/wait-for-state";
import { requestCleanup } from "./cleaner/review/cleanup";
import { findLastCopies } from "./cleaner/review/last-copies";
import { rotateClockwise, setColor } from "./editor/recipe";
import { requestHide } from "./vault/hide/request-hide";
import { requestDelete } from "./vault/request-delete";
import { requestUnhide } from "./vault/unhide/request-unhide";

const ITEMS = createItems(["a.jpg", "b.jpg"]);

describe("a lock", () => {
  async function startWithVault() {
    const running = await startAppWithAssets([], { os: "ios" });
    await addVaultItems(running.app, ITEMS);
    return running;
  }

  test("keeps the question whether a shared backup was saved", async () => {
    const { app, controls } = await startWithVault();
    await app.backupExport.startExport(PASSWORD);
    const sharing = app.backupExport.shareFile();
    await waitForState(app.dialogs.store, (queue) => queue.length > 0);

    controls.enterBackground();
    controls.enterForeground();

    expect(app.dialogs.store.getState()).toHaveLength(1);
    await pressDialogButton(app, "It was saved");
    await sharing;
    expect(app.settings.store.getState().lastBackupAt).not.toBeNull();
  });

  test("cancels the confirmation of a vault deletion", async () => {
    const { app } = await startWithVault();
    const deletion = requestDelete(app, await listVaultItems(app));

    app.vault.lock();
    await deletion;

    expect(app.dialogs.store.getState()).toEqual([]);
    expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
  });

  test("keeps the error of a failed editor save", async () => {
    const { app, controls, saveEdit } = await createEditorApp();
    await unlockVault(app);
    controls.setFreeBytes(0);
    await saveEdit(rotateClockwise);

    controls.enterBackground();

    expect(getStatusText(app)).toMatch(/^Not enough storage/);
  });
});

test.each([
  ["Unhide", requestUnhide],
  ["Delete", requestDelete],
])("%s during an export is refused, and the backup holds every item", async (_name, runCommand) => {
  const { app } = await createAppWithItems(ITEMS);
  const items = await listVaultItems(app);
  runAtProgress(app, "Encrypting 1 of 2", () => runCommand(app, items));

  await app.backupExport.startExport(PASSWORD);

  expect(app.backupExport.store.getState().stagedPart?.itemCount).toBe(2);
  expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
});

test("a hide during an import is refused, and its photo stays in the library", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  const assets = await addPhotos(running, [{}]);
  await pickBackup(running, await createBackupBytes(ITEMS));
  runAtProgress(app, "Importing 1 of 2", () => requestHide(app, assets));

  await app.backupImport.startImport(PASSWORD);

  expect(controls.listAssets()).toEqual(assets);
  expect(await hashVaultContents(app)).toEqual(hashItems(ITEMS));
});

test("the system prompt of Empty Trash does not roll back the copies of a running hide", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  const assets = await addPhotos(running, [{}, {}]);
  const hashes = hashLibraryContents(controls);
  const [trashedAsset] = await addPhotos(running, [{}]);
  app.trash.trashAssets([trashedAsset!.id]);
  runAtProgress(app, "Encrypting 2 of 2", () =>
    app.trashDeletion.deletePermanently([trashedAsset!]),
  );

  await requestHide(app, assets);

  expect(controls.listAssets()).toEqual([]);
  expect(await hashVaultContents(app)).toEqual(hashes);
});

test("a trashed duplicate is a last copy once its kept copy is hidden", async () => {
  const { app, cleaner, getAsset } = await scanLibrary(createCopies("kept.jpg", "copy.jpg"));
  const { duplicateGroups } = cleaner.fileScan.results.getState()!;
  const assets = [getAsset("copy.jpg")];
  await requestCleanup(app, { assets, duplicateGroups, reviewedGroups: duplicateGroups });

  await requestHide(app, [getAsset("kept.jpg")]);

  expect(await findLastCopies(app, assets)).toEqual(assets);
});

test("a sweep before each file read does not break an editor save", async () => {
  const { app, saveEdit } = await createEditorApp();
  const { openReader } = app.device.files;
  vi.spyOn(app.device.files, "openReader").mockImplementation(async (fileUri) => {
    await app.temporaryFiles.sweepFiles();
    return openReader(fileUri);
  });

  expect(await saveEdit((recipe) => setColor(recipe, { brightness: 40 }))).not.toBeNull();
});

test("saving the edit of a photo that was hidden meanwhile offers no retry", async () => {
  const { app, asset, saveEdit } = await createEditorApp();
  answerDialogs(app);
  await requestHide(app, [asset]);

  await saveEdit(rotateClockwise);

  expect(app.status.store.getState().message).toEqual({
    text: "The original has left your library, so no copy was saved.",
    isError: true,
  });
});
