import { randomBytes } from "node:crypto";

import { describe, expect, test } from "vitest";

import { FAULT_KINDS, SWEEP_TIMEOUT_MS, sweepFaults } from "../../../test/fault-sweep";
import type { RunningApp } from "../../../test/fault-sweep";
import {
  addPhotos,
  answerDialogs,
  createVaultApp,
  hashLibraryContents,
  hashVaultContents,
  hidePhotos,
  listLeftoverFiles,
  listVaultFiles,
  listVaultItems,
  unlockVault,
} from "../../../test/test-vault";
import { createCoreServices } from "../core-services";
import { CHUNK_BYTES } from "../files/file-io";
import type { Services } from "../services";
import { requestHide } from "./hide/request-hide";
import { requestDelete } from "./request-delete";
import { requestUnhide } from "./unhide/request-unhide";

/** A photo, which is a Live Photo on iOS, and a video of two chunks. */
const INPUTS = [
  { filename: "photo.jpg", creationTime: 2000, subtypes: ["livePhoto"] },
  { filename: "video.mp4", creationTime: 1000, bytes: randomBytes(CHUNK_BYTES + 1) },
] as const;
const CASES = (["android", "ios"] as const).flatMap((os) =>
  FAULT_KINDS.map((kind) => ({ os, kind })),
);

/** Asserts that no partial or plaintext file remains, and resolves to the hashes of the vault. */
async function verifyAppFiles({ app, controls }: RunningApp): Promise<string[]> {
  expect(listLeftoverFiles(controls)).toEqual([]);
  const vaultHashes = await hashVaultContents(app);
  expect(listVaultFiles(controls)).toHaveLength(vaultHashes.length);
  return vaultHashes;
}

/** Ignores values that are only in the running app's memory. */
async function loadStoredState({ device }: Services) {
  const core = createCoreServices(device);
  await core.loadValues();
  await core.library.refreshAssets();
  return core;
}

async function prepareUnlockedVault({ app }: RunningApp) {
  answerDialogs(app);
  await unlockVault(app);
}

function getListedItems({ vault }: Services) {
  return vault.store.getState().session!.store.getState().items;
}

describe.each(CASES)(
  "$kind at every device call on $os",
  { timeout: SWEEP_TIMEOUT_MS },
  ({ os, kind }) => {
    test("hide leaves each item whole in either the library or the vault", async ({ annotate }) => {
      const initial = await createVaultApp({ os });
      const assets = await addPhotos(initial, INPUTS);
      const hashes = hashLibraryContents(initial.controls);

      const pointCount = await sweepFaults({
        phone: initial.phone,
        kind,
        prepare: ({ app }) => answerDialogs(app),
        operate: ({ app }) => requestHide(app, assets),
        async verify(running) {
          const found = [
            ...(await verifyAppFiles(running)),
            ...hashLibraryContents(running.controls),
          ];
          const isPhotoHidden = !running.controls
            .listAssets()
            .some(({ id }) => id === assets[0]!.id);
          const clipCount = os === "ios" && isPhotoHidden ? 1 : 0;
          expect(found).toEqual(expect.arrayContaining(hashes));
          expect(found).toHaveLength(hashes.length + clipCount);
        },
      });

      expect(pointCount).toBeGreaterThan(0);
      await annotate(`${pointCount} fault points`);
    });

    test("unhide removes a file only once the library has it with its details", async ({
      annotate,
    }) => {
      const initial = await createVaultApp({ os });
      const assets = await addPhotos(initial, INPUTS);
      const album = await initial.app.albums.createAlbum("Trip");
      initial.app.albumItems.addAssets(album.id, [assets[0]!.id]);
      initial.app.favorites.setFavorite([assets[0]!.id], true);
      await requestHide(initial.app, assets);
      const entries = (await listVaultItems(initial.app)).flatMap((item) => item.entries);

      const pointCount = await sweepFaults({
        phone: initial.phone,
        kind,
        prepare: prepareUnlockedVault,
        operate: ({ app }) => requestUnhide(app, getListedItems(app)),
        async verify(running) {
          const { albumItems, favorites, library } = await loadStoredState(running.app);
          const vaultHashes = await verifyAppFiles(running);
          for (const { details } of entries) {
            if (vaultHashes.includes(details.sha256)) continue;
            const { id, creationTime } = library.store
              .getState()
              .assets.find(({ filename }) => filename === details.originalName)!;
            expect(hashLibraryContents(running.controls)).toContain(details.sha256);
            expect(creationTime).toBe(details.createdAt);
            expect(favorites.store.getState().has(id)).toBe(details.favorite === true);
            expect(albumItems.getMembers(album.id).has(id)).toBe(details.albums?.length === 1);
          }
        },
      });

      expect(pointCount).toBeGreaterThan(0);
      await annotate(`${pointCount} fault points`);
    });

    test("delete leaves the other items whole", async ({ annotate }) => {
      const initial = await createVaultApp({ os });
      await hidePhotos(initial, INPUTS);
      const keptHashes = await hidePhotos(initial, [{ filename: "kept.jpg", creationTime: 3000 }]);

      const pointCount = await sweepFaults({
        phone: initial.phone,
        kind,
        prepare: prepareUnlockedVault,
        operate: ({ app }) => requestDelete(app, getListedItems(app).slice(1)),
        async verify(running) {
          expect(await verifyAppFiles(running)).toEqual(expect.arrayContaining(keptHashes));
        },
      });

      expect(pointCount).toBeGreaterThan(0);
      await annotate(`${pointCount} fault points`);
    });
  },
);
