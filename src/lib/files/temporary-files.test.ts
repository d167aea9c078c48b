import { expect, test } from "vitest";

import { createTestPhone } from "../../../test/test-phone";
import type { Device } from "../../device/device";
import { joinUri } from "../../device/uri";
import { runWithWriter } from "./file-io";
import { createTemporaryFiles } from "./temporary-files";

async function writeFileIn({ files }: Device, directoryUri: string) {
  await files.createDirectory(directoryUri);
  await runWithWriter(files, joinUri(directoryUri, "file"), (writer) =>
    writer.write(new Uint8Array(1)),
  );
}

async function startJobWithTwoFiles() {
  const { device, controls } = await createTestPhone();
  const temporaryFiles = createTemporaryFiles(device);
  const workDirectory = await temporaryFiles.createWorkDirectory();
  await writeFileIn(device, workDirectory.uri);
  await writeFileIn(device, device.files.nativeTemporaryDirectoryUris[0]!);
  return { device, controls, temporaryFiles, workDirectory };
}

test("a sweep skips the files of a running job", async () => {
  const { controls, temporaryFiles } = await startJobWithTwoFiles();
  await temporaryFiles.sweepFiles();
  expect(controls.listAppFiles()).toHaveLength(2);
});

test("a deferred sweep runs when the job ends", async () => {
  const { controls, temporaryFiles, workDirectory } = await startJobWithTwoFiles();
  await temporaryFiles.sweepFiles();
  await workDirectory.release();
  expect(controls.listAppFiles()).toEqual([]);
});

test("a sweep after a restart deletes the files of a killed job", async () => {
  const { device, controls } = await startJobWithTwoFiles();
  await createTemporaryFiles(device).sweepFiles();
  expect(controls.listAppFiles()).toEqual([]);
});
