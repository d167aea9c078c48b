import type * as DocumentPicker from "expo-document-picker";
import type * as ExpoFileSystem from "expo-file-system";
import type * as LegacyFileSystem from "expo-file-system/legacy";
import type * as ExpoSharing from "expo-sharing";
import type Share from "react-native-share";

import { CodedError, hasErrorCode } from "../errors";
import type { FileSystem } from "../files";
import type { PickedFile, Sharing } from "../sharing";
import { joinUri } from "../uri";
import type { PlatformInfo } from "./platform";

/** Android's and iOS's codes. */
const PICKER_CANCELLED_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

interface SharingModules {
  documentPicker: typeof DocumentPicker;
  expoSharing: typeof ExpoSharing;
  files: FileSystem;
  fileSystem: typeof ExpoFileSystem;
  legacyFileSystem: typeof LegacyFileSystem;
  platform: PlatformInfo;
  reactNativeShare: typeof Share;
}

export function createSharing(modules: SharingModules): Sharing {
  const { expoSharing, fileSystem, reactNativeShare } = modules;
  return {
    shareFiles: async (sharedFiles) => {
      const [firstFile] = sharedFiles;
      if (sharedFiles.length > 1) {
        // expo-sharing accepts a single file.
        const urls = sharedFiles.map((file) => file.uri);
        await reactNativeShare.open({ urls, failOnCancel: false });
      } else if (firstFile) {
        await expoSharing.shareAsync(firstFile.uri, { mimeType: firstFile.mimeType });
      }
    },
    pickFile: () => pickFile(modules),
    importPickedFile: (file, destinationUri) => importPickedFile(modules, file.uri, destinationUri),
    pickDirectory: async () => {
      try {
        return (await fileSystem.Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if (PICKER_CANCELLED_CODES.some((code) => hasErrorCode(error, code))) return null;
        throw error;
      }
    },
    copyToPickedDirectory: async (fileUri, directoryUri) =>
      copyToDirectory(new fileSystem.File(fileUri), new fileSystem.Directory(directoryUri)),
  };
}

async function pickFile({
  documentPicker,
  files,
  platform,
}: SharingModules): Promise<PickedFile | null> {
  // The picker's own copy runs on the UI thread, which a large backup would block.
  const result = await documentPicker.getDocumentAsync({ copyToCacheDirectory: false });
  const picked = result.assets?.[0];
  if (!picked) return null;
  const file = { uri: picked.uri, name: picked.name, sizeBytes: picked.size ?? null };
  if (platform.os === "android") return file;
  // iOS puts its copy in the temporary directory, which is swept when the vault locks.
  const retainedUri = joinUri(files.cacheDirectoryUri, "picked-document");
  await files.deleteEntry(retainedUri);
  await files.moveFile(file.uri, retainedUri);
  return { ...file, uri: retainedUri };
}

/** iOS hands over a copy; Android hands over the user's own document. */
async function importPickedFile(
  { files, legacyFileSystem, platform }: SharingModules,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  if (platform.os === "ios") return files.moveFile(sourceUri, destinationUri);
  await files.copyFile(sourceUri, destinationUri);
  if ((await files.getFileSize(destinationUri)) !== 0) return;
  // `File.copy` writes nothing when the provider serves the document through a pipe, whose size is
  // 0. The legacy call reads to the end, but blocks the queue of every Expo module meanwhile.
  await legacyFileSystem.copyAsync({ from: sourceUri, to: destinationUri });
}

async function copyToDirectory(
  source: ExpoFileSystem.File,
  directory: ExpoFileSystem.Directory,
): Promise<number | null> {
  const existsError = new CodedError("FILE_EXISTS", `"${source.name}" already exists`);
  // `name` is parsed from the URI, which some Android document providers make opaque.
  const hasSourceName = ({ name }: { name: string }): boolean => name === source.name;
  const previousEntries = directory.list();
  if (previousEntries.some(hasSourceName)) throw existsError;
  const previousUris = new Set(previousEntries.map((entry) => entry.uri));

  function listNewEntries(): ReturnType<typeof directory.list> {
    return directory.list().filter((entry) => !previousUris.has(entry.uri));
  }

  try {
    await source.copy(directory);
  } catch (error) {
    if (hasErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) throw existsError;
    // A cloud provider lists lazily, so a new entry with another name may be the user's own file.
    listNewEntries().find(hasSourceName)?.delete();
    throw error;
  }
  const newEntries = listNewEntries();
  const copy =
    newEntries.find(hasSourceName) ?? newEntries.find(({ size }) => size === source.size);
  return copy?.size ?? null;
}
