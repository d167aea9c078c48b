import { expect, test } from "vitest";

import { joinUri } from "../../src/device/uri";
import { createTestPhone } from "../../test/test-phone";

test("a write to a full disk stores the bytes that fit and rejects", async () => {
  const { device, controls } = await createTestPhone();
  const fileUri = joinUri(device.files.documentDirectoryUri, "file.bin");
  const writer = await device.files.openWriter(fileUri);
  controls.setFreeBytes(10);

  await expect(writer.write(new Uint8Array(25))).rejects.toThrow("Unable to write");
  await writer.close();
  expect(await device.files.getFileSize(fileUri)).toBe(10);
});

test.each(["../../settings.json", "..%2F..%2Fsettings.json"])(
  "the relative URI %s cannot leave the app's directories",
  async (relativeUri) => {
    const { files } = (await createTestPhone()).device;

    await expect(files.openReader(files.cacheDirectoryUri + relativeUri)).rejects.toThrow(
      "may read",
    );
  },
);
