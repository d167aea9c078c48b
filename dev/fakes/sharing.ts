import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { CodedError } from "../../src/device/errors";
import type { SharedFile, Sharing } from "../../src/device/sharing";
import { CACHE_DIRECTORY_URI } from "./files";
import { findUnusedFilename, listFilesRecursively } from "./world/disk";
import type { PromptOption } from "./world/prompts";
import { OUTBOX_URI } from "./world/uris";
import type { World } from "./world/world";

function listPickerOptions({ disk, pickerFilePath }: World): PromptOption[] {
  const outboxPaths = listFilesRecursively(disk.outboxDirectory).sort(
    (a, b) => fs.statSync(b).mtimeMs - fs.statSync(a).mtimeMs,
  );
  const filePaths = new Set(pickerFilePath ? [pickerFilePath, ...outboxPaths] : outboxPaths);
  return [...filePaths].map((filePath, index) => ({
    id: filePath,
    label: path.basename(filePath),
    isSelected: index === 0,
  }));
}

async function shareFiles({ disk, prompts }: World, files: readonly SharedFile[]): Promise<void> {
  for (const { uri } of files) {
    if (!uri.startsWith(CACHE_DIRECTORY_URI) || disk.getFileSize(uri) === null) {
      throw new Error(`Shared URI is not a file in the cache directory: ${uri}`);
    }
  }
  const message = `Share ${files.length === 1 ? "1 file" : `${files.length} files`} to the outbox?`;
  const { button } = await prompts.showPrompt("share", message);
  if (button !== "Share") return;
  // The receiver reads only now, so it misses a file that the app deleted while in the background.
  for (const { uri } of files.filter((file) => disk.getFileSize(file.uri) !== null)) {
    const { filePath } = disk.resolveUri(uri);
    const filename = findUnusedFilename(disk.outboxDirectory, path.basename(filePath));
    fs.copyFileSync(filePath, path.join(disk.outboxDirectory, filename));
  }
}

/** The state's `outbox/` is the share target and the directory that the pickers browse. */
export function createFakeSharing(world: World): Sharing {
  const { disk, lifecycle, prompts } = world;
  const pathsByPickedUri = new Map<string, string>();

  return {
    shareFiles: (files) => lifecycle.runInterrupted(() => shareFiles(world, files)),
    pickFile: async () => {
      const answer = await prompts.showPrompt(
        "pickFile",
        "Choose a file from the outbox.",
        listPickerOptions(world),
      );
      const option = listPickerOptions(world).find(({ id }) => id === answer.selectedIds[0]);
      if (answer.button !== "Open" || !option) return null;
      const uri = `content://documents/${randomUUID()}`;
      pathsByPickedUri.set(uri, option.id);
      return { uri, name: option.label, sizeBytes: fs.statSync(option.id).size };
    },
    importPickedFile: async (file, destinationUri) => {
      const filePath = pathsByPickedUri.get(file.uri);
      if (!filePath) throw new Error(`URI did not come from pickFile: ${file.uri}`);
      disk.copyFile({ filePath, paddingBytes: 0 }, disk.resolveWritableUri(destinationUri));
      // iOS moves the picker's own copy, so a picked file can be imported only once.
      if (world.os === "ios") pathsByPickedUri.delete(file.uri);
    },
    pickDirectory: async () => {
      const { button } = await prompts.showPrompt("pickDirectory", "Save to the outbox folder?");
      return button === "Use this folder" ? OUTBOX_URI : null;
    },
    copyToPickedDirectory: async (fileUri, directoryUri) => {
      if (directoryUri !== OUTBOX_URI) {
        throw new Error(`URI did not come from pickDirectory: ${directoryUri}`);
      }
      const source = disk.resolveUri(fileUri);
      const destinationPath = path.join(disk.outboxDirectory, path.basename(source.filePath));
      if (fs.existsSync(destinationPath)) {
        throw new CodedError("FILE_EXISTS", `Destination exists: ${destinationPath}`);
      }
      try {
        disk.copyFile(source, destinationPath);
      } catch (error) {
        disk.deleteEntry(destinationPath);
        throw error;
      }
      return fs.statSync(destinationPath).size;
    },
  };
}
