import { expect, onTestFinished, test, vi } from "vitest";

import { createNativeFileFixture } from "../../../test/fake-expo-file-system";
import { joinUri } from "../uri";

test("reads written chunks from an offset and stops at the end of the file", async () => {
  const { files, rootUri } = createNativeFileFixture();
  const writer = await files.openWriter(joinUri(rootUri, "a"));
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();
  const reader = await files.openReader(joinUri(rootUri, "a"));
  expect(await reader.read(1, 100)).toEqual(Uint8Array.of(2, 3));
  expect(await reader.read(5, 100)).toHaveLength(0);
  await reader.close();
});

test("openWriter keeps an existing file", async () => {
  const { files, writeFile } = createNativeFileFixture();
  const fileUri = writeFile("a", "old");
  await expect(files.openWriter(fileUri)).rejects.toThrow("exists");
  expect(await files.getFileSize(fileUri)).toBe(3);
});

test.each(["copyFile", "moveFile"] as const)("%s keeps an existing destination", async (method) => {
  const { files, writeFile } = createNativeFileFixture();
  const destinationUri = writeFile("b", "old");
  await expect(files[method](writeFile("a", "newer"), destinationUri)).rejects.toThrow("exists");
  expect(await files.getFileSize(destinationUri)).toBe(3);
});

test("a failed copy leaves no partial file", async () => {
  const { files, fileSystem, rootUri, writeFile } = createNativeFileFixture();
  const copy = vi.spyOn(fileSystem.File.prototype, "copy").mockImplementation(async () => {
    writeFile("b", "partial");
    throw new Error("disk full");
  });
  onTestFinished(() => copy.mockRestore());
  await expect(files.copyFile(writeFile("a", "x"), joinUri(rootUri, "b"))).rejects.toThrow(
    "disk full",
  );
  expect(await files.listDirectory(rootUri)).toEqual(["a"]);
});

test("deleteEntry accepts a file, a directory and a missing entry", async () => {
  const { files, rootUri, writeFile } = createNativeFileFixture();
  await files.createDirectory(`${rootUri}/outer/inner`);
  for (const uri of [
    writeFile("a #1 %20 é🎂.jpg", "x"),
    `${rootUri}/outer`,
    `${rootUri}/missing`,
  ]) {
    await files.deleteEntry(uri);
  }
  expect(await files.listDirectory(rootUri)).toEqual([]);
});

test("listDirectory returns decoded names", async () => {
  const { files, rootUri, writeFile } = createNativeFileFixture();
  writeFile("a #1 %20 é🎂.jpg", "x");
  expect(await files.listDirectory(rootUri)).toEqual(["a #1 %20 é🎂.jpg"]);
});

test("a missing directory lists as empty", async () => {
  const { files, rootUri } = createNativeFileFixture();
  expect(await files.listDirectory(`${rootUri}/missing`)).toEqual([]);
});

test("a URI that is not a file has no size", async () => {
  expect(await createNativeFileFixture().files.getFileSize("ph://A/L0/001")).toBeNull();
});

test("iOS's tmp directory is among the temporary directories", () => {
  const { files, rootUri } = createNativeFileFixture("ios");
  expect(files.nativeTemporaryDirectoryUris).toContain(`${rootUri}/tmp`);
});
