import { expect, test, vi } from "vitest";

import { createNativeFileFixture } from "../../../test/fake-expo-file-system";
import type { MediaRef } from "../media";
import { createPosterCache } from "./poster-cache";

const createVideo = (id: string, modificationTime = 0) => ({ id, modificationTime }) as MediaRef;

function createFixture() {
  const { files, fileSystem, rootUri, writeFile } = createNativeFileFixture();
  const renderPoster = vi.fn(async (asset: MediaRef) => writeFile(asset.id, "poster"));
  const isExistingFile = (uri: string) => new fileSystem.File(uri).exists;
  const createCache = () =>
    createPosterCache({ files, isExistingFile, renderPoster, maxFileCount: 2, maxQueueLength: 2 });
  const listPosters = () => files.listDirectory(`${rootUri}/video-posters`);
  return { cache: createCache(), createCache, listPosters, renderPoster };
}

test("returns a cached poster synchronously", async () => {
  const { cache } = createFixture();
  const posterUri = await cache.getPosterUri(createVideo("a"));
  expect(cache.getPosterUri(createVideo("a"))).toBe(posterUri);
});

test("renders once for concurrent requests", async () => {
  const { cache, renderPoster } = createFixture();
  await Promise.all(["a", "a"].map(async (id) => cache.getPosterUri(createVideo(id))));
  expect(renderPoster).toHaveBeenCalledOnce();
});

test("renders again after the video is modified", async () => {
  const { cache, renderPoster } = createFixture();
  await cache.getPosterUri(createVideo("a", 1));
  await cache.getPosterUri(createVideo("a", 2));
  expect(renderPoster).toHaveBeenCalledTimes(2);
});

test("evicts the least recently used poster", async () => {
  const { cache, listPosters } = createFixture();
  for (const id of ["a", "b", "a", "c"]) await cache.getPosterUri(createVideo(id));
  expect(await listPosters()).toEqual(["a-0.jpg", "c-0.jpg"]);
});

test("counts the posters of an earlier launch", async () => {
  const { createCache, listPosters } = createFixture();
  for (const id of ["a", "b", "c"]) await createCache().getPosterUri(createVideo(id));
  expect(await listPosters()).toHaveLength(2);
});

test("serves the newest queued requests first and drops the oldest", async () => {
  const { cache, renderPoster } = createFixture();
  await Promise.all(
    ["a", "b", "c", "d", "e"].map(async (id) => cache.getPosterUri(createVideo(id))),
  );
  expect(renderPoster.mock.calls.map(([asset]) => asset.id)).toEqual(["a", "b", "e", "d"]);
});

test("deletes a poster that was being rendered", async () => {
  const { cache, listPosters } = createFixture();
  const pending = cache.getPosterUri(createVideo("a"));
  await cache.deleteAllPosters();
  await pending;
  expect(await listPosters()).toEqual([]);
});
