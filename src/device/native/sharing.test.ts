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

/** An Android document provider that lists `newEntries` only once the copy has been attempted. */
function createProvider(newEntries: { name: string; size: number }[], copyError?: Error) {
  const deletedNames: string[] = [];
  let entries: object[] = [];
  class Directory {
    list = () => entries;
  }
  class File {
    name = "backup.json";
    size = 4;
    async copy() {
      entries = newEntries.map((entry) => ({
        ...entry,
        uri: `content://provider/${entry.name}`,
        delete: () => deletedNames.push(entry.name),
      }));
      if (copyError) throw copyError;
    }
  }
  const sharing = createSharing({ fileSystem: { Directory, File } } as never);
  return { copyFile: () => sharing.copyToPickedDirectory("", ""), deletedNames };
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

test("importing on Android repeats a copy that wrote no bytes", async () => {
  const { document, files, rootUri, sharing, writeFile } = createFixture("android");
  files.copyFile = async () => void writeFile("imported", "");
  await sharing.importPickedFile(document, `${rootUri}/imported`);
  expect(await files.getFileSize(`${rootUri}/imported`)).toBe(4);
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
  const { copyFile } = createProvider([
    { name: "doc=1", size: 99 },
    { name: "doc=2", size: 4 },
  ]);
  expect(await copyFile()).toBe(4);
});

test.each([
  ["deletes its partial file", "backup.json", ["backup.json"]],
  ["keeps a newly listed file that it cannot identify", "doc=1", []],
])("a failed copy %s", async (_, name, expectedNames) => {
  const { copyFile, deletedNames } = createProvider([{ name, size: 2 }], new Error("disk full"));
  await expect(copyFile()).rejects.toThrow("disk full");
  expect(deletedNames).toEqual(expectedNames);
});
