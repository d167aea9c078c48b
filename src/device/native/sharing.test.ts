import { expect, test, vi } from "vitest";

import { createNativeFileFixture } from "../../../test/fake-expo-file-system";
import { CodedError } from "../errors";
import { createSharing } from "./sharing";

const FILE = { uri: "file:///cache/a.jpg", mimeType: "image/jpeg" };

function createFixture(os: "android" | "ios") {
  const fixture = createNativeFileFixture(os);
  const document = {
    uri: fixture.writeFile("backup é.json", "data"),
    name: "backup é.json",
    sizeBytes: 4,
  };
  const documentPicker = { getDocumentAsync: async () => ({ assets: [document] }) };
  const sharing = createSharing({ ...fixture, documentPicker, platform: { os } } as never);
  return { ...fixture, document, sharing };
}

/** An Android document provider whose URIs do not contain filenames. */
function createOpaqueProvider(copyError?: Error) {
  const createEntry = (name: string, size: number) => ({
    uri: `content://drive/${name}`,
    name,
    size,
    delete: vi.fn(),
  });
  const [existingEntry, copiedEntry] = [createEntry("doc=1", 99), createEntry("doc=2", 4)];
  const entries = [existingEntry];
  class Directory {
    uri = "content://drive/";
    list = () => [...entries];
  }
  class File {
    name = "backup.json";
    async copy() {
      entries.push(copiedEntry);
      if (copyError) throw copyError;
    }
  }
  const sharing = createSharing({ fileSystem: { Directory, File } } as never);
  return { copyFile: () => sharing.copyToPickedDirectory("", ""), copiedEntry, existingEntry };
}

test("shares one file through expo-sharing", async () => {
  const shareAsync = vi.fn();
  await createSharing({ expoSharing: { shareAsync } } as never).shareFiles([FILE]);
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: "image/jpeg" });
});

test("shares several files in one sheet", async () => {
  const open = vi.fn();
  await createSharing({ reactNativeShare: { open } } as never).shareFiles([FILE, FILE]);
  expect(open).toHaveBeenCalledExactlyOnceWith({ urls: [FILE.uri, FILE.uri], failOnCancel: false });
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "pickDirectory maps %s to null",
  async (code) => {
    const Directory = {
      pickDirectoryAsync: () => Promise.reject(new CodedError(code, "cancelled")),
    };
    expect(await createSharing({ fileSystem: { Directory } } as never).pickDirectory()).toBeNull();
  },
);

test.each([
  ["android", "keeps the user's document", 4],
  ["ios", "consumes the picker's copy", null],
] as const)("importing on %s %s", async (os, _, expectedSourceSize) => {
  const { document, files, rootUri, sharing } = createFixture(os);
  await sharing.importPickedFile(document, `${rootUri}/imported`);
  expect(await files.getFileSize(`${rootUri}/imported`)).toBe(4);
  expect(await files.getFileSize(document.uri)).toBe(expectedSourceSize);
});

test("a file picked on iOS survives a sweep of the picker's directory", async () => {
  const { document, files, sharing } = createFixture("ios");
  const picked = await sharing.pickFile();
  await files.deleteEntry(document.uri);
  expect(await files.getFileSize(picked?.uri ?? "")).toBe(4);
});

test("does not overwrite a file in the picked directory", async () => {
  const { document, rootUri, sharing } = createFixture("ios");
  await expect(sharing.copyToPickedDirectory(document.uri, rootUri)).rejects.toMatchObject({
    code: "FILE_EXISTS",
  });
});

test("reports the size of a copy that has an opaque URI", async () => {
  expect(await createOpaqueProvider().copyFile()).toBe(4);
});

test("deletes only the partial copy after a failure", async () => {
  const { copyFile, copiedEntry, existingEntry } = createOpaqueProvider(new Error("disk full"));
  await expect(copyFile()).rejects.toThrow("disk full");
  expect(copiedEntry.delete).toHaveBeenCalledOnce();
  expect(existingEntry.delete).not.toHaveBeenCalled();
});
