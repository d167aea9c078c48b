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

async function createFixture() {
  const { device, controls } = await createTestPhone();
  const temporaryFiles = createTemporaryFiles(device);
  const writeNativeFile = () => writeFileIn(device, device.files.nativeTemporaryDirectoryUris[0]!);

  /** Runs a job with two temporary files, and resolves to the number left after `sweepFiles`. */
  function sweepDuringJob(sweepFiles: () => Promise<void>) {
    return temporaryFiles.runInWorkDirectory(async (directoryUri) => {
      await writeFileIn(device, directoryUri);
      await writeNativeFile();
      await sweepFiles();
      return controls.listAppFiles().length;
    });
  }
  return { device, controls, temporaryFiles, writeNativeFile, sweepDuringJob };
}

test("a sweep skips the files of a running job", async () => {
  const { temporaryFiles, sweepDuringJob } = await createFixture();
  expect(await sweepDuringJob(temporaryFiles.sweepFiles)).toBe(2);
});

test("a deferred sweep runs when the job ends", async () => {
  const { controls, temporaryFiles, sweepDuringJob } = await createFixture();
  await sweepDuringJob(temporaryFiles.sweepFiles);
  expect(controls.listAppFiles()).toEqual([]);
});

test("a sweep after a restart deletes the files of a killed job", async () => {
  const { device, sweepDuringJob } = await createFixture();
  expect(await sweepDuringJob(createTemporaryFiles(device).sweepFiles)).toBe(0);
});

test("a retained file, such as a shared backup, does not defer the sweep of native files", async () => {
  const { device, controls, temporaryFiles, writeNativeFile } = await createFixture();
  await writeFileIn(device, (await temporaryFiles.createWorkDirectory()).uri);
  const retainedPaths = controls.listAppFiles();
  await writeNativeFile();

  await temporaryFiles.sweepFiles();

  expect(controls.listAppFiles()).toEqual(retainedPaths);
});
