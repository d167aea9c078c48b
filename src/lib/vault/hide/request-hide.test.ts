import { randomBytes } from "node:crypto";

import { describe, expect, test } from "vitest";

import { runAtProgress } from "../../../../test/run-at-progress";
import { startAppWithAssets } from "../../../../test/test-app";
import { RESERVED_BYTES } from "../../../../test/test-backup";
import { pressDialogButton } from "../../../../test/test-dialogs";
import {
  addPhotos,
  createVaultApp,
  getStatusText,
  hashLibraryContents,
  hashVaultContents,
  hidePhotos,
  listLeftoverFiles,
  listVaultFiles,
  listVaultItems,
  unlockVault,
} from "../../../../test/test-vault";
import { waitForState } from "../../../../test/wait-for-state";
import { DELETE_BATCH_SIZE } from "../../library/delete-assets";
import { requestHide } from "./request-hide";

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("a hidden photo leaves the library and is whole in the vault", async () => {
    const running = await createVaultApp({ os });

    const hashes = await hidePhotos(running, [{}, {}]);

    expect(running.controls.listAssets()).toEqual([]);
    expect(running.app.library.store.getState().assets).toEqual([]);
    expect(await hashVaultContents(running.app)).toEqual(hashes);
  });

  test("a batch takes one authentication prompt and one delete prompt", async () => {
    const running = await createVaultApp({ os });

    await hidePhotos(running, [{}, {}, {}]);

    const promptKinds = running.controls.listPrompts().map(({ kind }) => kind);
    expect(promptKinds).toEqual(["authenticate", "delete"]);
  });

  test("hiding does not unlock the vault", async () => {
    const running = await createVaultApp({ os });

    await hidePhotos(running, [{}]);

    expect(running.app.vault.store.getState().lockState).toBe("locked");
  });

  test("refusing the system's delete leaves the library and the vault unchanged", async () => {
    const running = await createVaultApp({ os });
    const { app, controls } = running;
    const hiddenHashes = await hidePhotos(running, [{}]);
    const assets = await addPhotos(running, [{ subtypes: ["livePhoto"] }]);
    app.favorites.setFavorite([assets[0]!.id], true);
    controls.answerNextPrompt("delete", "Cancel");

    await requestHide(app, assets);

    expect(getStatusText(app)).toBe("Nothing was moved to the vault");
    expect(controls.listAssets()).toEqual(assets);
    expect([...app.favorites.store.getState()]).toEqual([assets[0]!.id]);
    expect(listVaultFiles(controls)).toHaveLength(1);
    expect(await hashVaultContents(app)).toEqual(hiddenHashes);
  });

  test.each(["reject", "resolve"] as const)(
    "a deletion that stops halfway and then does %s leaves each item in exactly one location",
    async (outcome) => {
      const running = await createVaultApp({ os });
      const { app, controls } = running;
      controls.failNextDelete(2, outcome);

      const hashes = await hidePhotos(running, [{}, {}, {}, {}]);

      expect(getStatusText(app)).toMatch(/^2 of 4 moved to the vault/);
      const vaultHashes = await hashVaultContents(app);
      expect(vaultHashes).toHaveLength(2);
      expect([...vaultHashes, ...hashLibraryContents(controls)].sort()).toEqual(hashes);
    },
  );

  test("both copies are kept when access is revoked during the delete prompt", async () => {
    const running = await createVaultApp({ os });
    const { app, controls } = running;
    controls.answerNextPrompt("delete", () => {
      controls.setAccess("denied");
      return "Cancel";
    });

    const hashes = await hidePhotos(running, [{}]);

    expect(hashLibraryContents(controls)).toEqual(hashes);
    expect(await hashVaultContents(app)).toEqual(hashes);
  });

  test("Cancel removes the copies made so far and shows no delete prompt", async () => {
    const running = await createVaultApp({ os });
    runAtProgress(running.app, "Encrypting 2 of 3", (job) => job.controller.abort());

    await hidePhotos(running, [{}, {}, {}]);

    expect(running.controls.listPrompts("delete")).toEqual([]);
    expect(listVaultFiles(running.controls)).toEqual([]);
    expect(listLeftoverFiles(running.controls)).toEqual([]);
  });

  test("a disk that fills in mid-write leaves no partial file and states the missing space", async () => {
    const running = await createVaultApp({ os });
    const { app, controls } = running;
    const unsubscribe = app.status.store.subscribe(({ jobs: [job] }) => {
      if (!job?.text.startsWith("Encrypting") || job.fraction === 0) return;
      unsubscribe();
      controls.setFreeBytes(1000);
    });

    const hashes = await hidePhotos(running, [{ filename: "a.mp4", bytes: randomBytes(900_000) }]);

    expect(getStatusText(app)).toMatch(/Not enough storage\. Free 5\d(\.\d)? MB/);
    expect(hashLibraryContents(controls)).toEqual(hashes);
    expect([...listVaultFiles(controls), ...listLeftoverFiles(controls)]).toEqual([]);
  });
});

test("low storage is refused before any prompt", async () => {
  const running = await createVaultApp();
  running.controls.setFreeBytes(RESERVED_BYTES + 400_000);

  await hidePhotos(running, [{ filename: "a.mp4", bytes: randomBytes(900_000) }]);

  expect(getStatusText(running.app)).toBe("Not enough storage. Free 500 KB and try again.");
  expect(running.controls.listPrompts()).toEqual([]);
});

test("a phone with no screen lock explains why nothing can be hidden", async () => {
  const running = await createVaultApp();
  running.controls.setSecurityLevel("none");

  await hidePhotos(running, [{}]);

  expect(getStatusText(running.app)).toMatch(/needs a screen lock/);
  expect(running.controls.listAssets()).toHaveLength(1);
});

test("a cancelled biometric prompt offers the passcode, which completes the hide", async () => {
  const running = await createVaultApp();
  running.controls.answerNextPrompt("authenticate", "Cancel");
  await hidePhotos(running, [{}]);

  running.app.status.store.getState().message?.action?.onPress();

  await expect.poll(() => getStatusText(running.app)).toBe("1 item moved to the vault");
});

test("the delete prompt locks an open vault on Android without breaking the hide", async () => {
  const running = await createVaultApp();
  await unlockVault(running.app);

  const hashes = await hidePhotos(running, [{}]);

  expect(running.app.vault.store.getState().lockState).toBe("locked");
  expect(await hashVaultContents(running.app)).toEqual(hashes);
});

test("the delete prompt waits until the owner returns to the app", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  runAtProgress(app, "Encrypting 1 of 1", controls.enterBackground);

  const hiding = hidePhotos(running, [{}]);
  await expect.poll(() => listVaultFiles(controls)).toHaveLength(1);
  expect(controls.listPrompts("delete")).toEqual([]);
  controls.enterForeground();
  await hiding;

  expect(controls.listAssets()).toEqual([]);
});

test("the authentication prompt waits until the owner returns to the app", async () => {
  const running = await createVaultApp();
  const { app, controls, dialogs } = running;
  runAtProgress(app, "Checking items", controls.enterBackground);

  const hiding = hidePhotos(running, [{}]);
  await expect.poll(() => dialogs.shown).toHaveLength(1);
  expect(controls.listPrompts()).toEqual([]);
  controls.enterForeground();
  await hiding;

  expect(controls.listAssets()).toEqual([]);
});

test("a refused hide is not reported as done when access narrows during the prompt", async () => {
  const running = await createVaultApp();
  running.controls.answerNextPrompt("delete", () => {
    running.controls.setAccess("limited");
    return "Cancel";
  });

  await hidePhotos(running, [{}]);

  expect(getStatusText(running.app)).toBe("Nothing was moved to the vault");
});

test("refusing the prompt of a later batch keeps the earlier batch hidden", async () => {
  const { app, controls } = await createVaultApp();
  app.device.thumbnails.loadThumbnail = () => Promise.reject(new Error("Skipped for speed"));
  const assets = await controls.addAssets(DELETE_BATCH_SIZE + 1);
  controls.answerNextPrompt("delete", "Delete");
  controls.answerNextPrompt("delete", "Cancel");

  await requestHide(app, assets);

  expect(controls.listAssets()).toEqual(assets.slice(DELETE_BATCH_SIZE));
  expect(await listVaultItems(app)).toHaveLength(DELETE_BATCH_SIZE);
});

test("a second request during a hide adds no second copy", async () => {
  const running = await createVaultApp();
  const assets = await addPhotos(running, [{}]);

  await Promise.all([requestHide(running.app, assets), requestHide(running.app, assets)]);

  expect(listVaultFiles(running.controls)).toHaveLength(1);
});

test("an original that changes size after it was measured is not deleted", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  const assets = await addPhotos(running, [{}]);
  controls.answerNextPrompt("authenticate", async () => {
    await controls.editAsset(assets[0]!.id, { bytes: randomBytes(5000) });
    return "Authenticate" as const;
  });

  await requestHide(app, assets);

  expect(controls.listAssets()).toHaveLength(1);
  expect(listVaultFiles(controls)).toEqual([]);
});

test("an asset that disappears before it is copied keeps its favorite", async () => {
  const running = await createVaultApp();
  const { app, controls } = running;
  const assets = await addPhotos(running, [{}, {}]);
  const missingId = assets[1]!.id;
  app.favorites.setFavorite([missingId], true);
  runAtProgress(app, "Encrypting 1 of 2", () => controls.deleteAsset(missingId));

  await requestHide(app, assets);

  expect(getStatusText(app)).toMatch(/^1 of 2 moved/);
  expect(app.favorites.store.getState().has(missingId)).toBe(true);
});

describe("notices", () => {
  test("only the first hide warns that uninstalling destroys the vault", async () => {
    const running = await createVaultApp();

    await hidePhotos(running, [{}]);
    await hidePhotos(running, [{}]);

    expect(running.dialogs.shown).toMatchObject([{ message: expect.stringMatching(/Uninstall/) }]);
  });

  test.each([
    { os: "android", input: {}, expected: /location will be lost/ },
    { os: "ios", input: {}, expected: /Edit history.*RAW pair/ },
    { os: "ios", input: { subtypes: ["livePhoto"] }, expected: /1 Live Photo will come back as/ },
    { os: "ios", input: { isInCloud: true }, expected: /1 item stored only in iCloud/ },
  ] as const)("$expected is shown, and Cancel deletes nothing", async ({ os, input, expected }) => {
    const running = await createVaultApp({ os });
    running.app.vault.flags.setFlag("hasHiddenBefore", true);
    running.controls.setLocationAccess(false);
    running.dialogs.cancelledTitle = /to the vault\?/;

    await hidePhotos(running, [{}, input]);

    expect(running.dialogs.shown[0]?.message).toMatch(expected);
    expect(running.controls.listAssets()).toHaveLength(2);
  });

  test("the result on iOS points to Recently Deleted", async () => {
    const running = await createVaultApp({ os: "ios" });

    await hidePhotos(running, [{}]);

    expect(getStatusText(running.app)).toMatch(/^1 item moved to the vault\. .*Recently Deleted/);
  });
});

test("an item that is only in iCloud stays in the library and is not downloaded", async () => {
  const running = await createVaultApp({ os: "ios" });

  await hidePhotos(running, [{ filename: "local.jpg" }, { filename: "a.jpg", isInCloud: true }]);

  expect(running.controls.listAssets()).toMatchObject([{ filename: "a.jpg" }]);
  expect(running.controls.listCloudDownloads()).toEqual([]);
  expect(await listVaultItems(running.app)).toMatchObject([{ filename: "local.jpg" }]);
});

test("an edited photo that iOS exports as a JPEG gets that extension", async () => {
  const running = await createVaultApp({ os: "ios" });
  const { files, media } = running.app.device;
  const { exportAsset } = media;
  media.exportAsset = async (asset, directoryUri) => {
    const jpegUri = `${directoryUri}/IMG_1.JPG`;
    await files.moveFile(await exportAsset(asset, directoryUri), jpegUri);
    return jpegUri;
  };

  await hidePhotos(running, [{ filename: "IMG_1.HEIC" }]);

  expect(await listVaultItems(running.app)).toMatchObject([{ filename: "IMG_1.JPG" }]);
});

test("without a system delete prompt, refusing the app's own changes nothing", async () => {
  const running = await createVaultApp();
  running.controls.setDeletePrompt(false);
  running.dialogs.cancelledTitle = /^Delete 1 original/;

  await hidePhotos(running, [{}]);

  expect(running.controls.listAssets()).toHaveLength(1);
  expect(listVaultFiles(running.controls)).toEqual([]);
});

test("an original that is edited during the app's own delete prompt is not deleted", async () => {
  const { app, assets, controls } = await startAppWithAssets([{}]);
  controls.setDeletePrompt(false);
  const hiding = requestHide(app, assets);
  await pressDialogButton(app, "Move to vault");
  await waitForState(app.dialogs.store, (queue) => queue.length > 0);

  await controls.editAsset(assets[0]!.id, { bytes: randomBytes(9000) });
  await pressDialogButton(app, "Delete");
  await hiding;

  expect(controls.listAssets()).toHaveLength(1);
});

test("an original that another app edits without changing its size is not deleted", async () => {
  const { app, assets, controls } = await startAppWithAssets([{}]);
  const sizeBytes = controls.readAssetBytes(assets[0]!.id).length;
  controls.setDeletePrompt(false);
  const hiding = requestHide(app, assets);
  await pressDialogButton(app, "Move to vault");
  await waitForState(app.dialogs.store, (queue) => queue.length > 0);

  controls.enterBackground();
  await controls.editAsset(assets[0]!.id, { bytes: randomBytes(sizeBytes) });
  await pressDialogButton(app, "Delete");
  controls.enterForeground();
  await hiding;

  expect(controls.listAssets()).toHaveLength(1);
});

test("a copy that fails verification leaves the original alone", async () => {
  const running = await createVaultApp();
  const { files } = running.app.device;
  const { openWriter } = files;
  files.openWriter = async (fileUri) => {
    const writer = await openWriter(fileUri);
    const corruptContent = (bytes: Uint8Array) =>
      bytes.length === 5000 ? bytes.toReversed() : bytes;
    return { ...writer, write: (bytes) => writer.write(corruptContent(bytes)) };
  };

  const hashes = await hidePhotos(running, [{ bytes: randomBytes(5000) }]);

  expect(running.controls.listPrompts("delete")).toEqual([]);
  expect(hashLibraryContents(running.controls)).toEqual(hashes);
  expect(listVaultFiles(running.controls)).toEqual([]);
});

test("each copy is flushed to the disk before the delete prompt", async () => {
  const running = await createVaultApp();
  const events: string[] = [];
  running.app.device.files.syncFile = async () => void events.push("flush");
  running.controls.answerNextPrompt("delete", () => {
    events.push("prompt");
    return "Delete";
  });

  await hidePhotos(running, [{}, {}]);

  expect(events).toEqual(["flush", "flush", "prompt"]);
});
