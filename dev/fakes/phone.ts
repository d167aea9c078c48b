import type { Device } from "../../src/device/device";
import type { OperatingSystem } from "../../src/device/system";
import { createFakeAuthenticator } from "./authenticator";
import { createControls, type PhoneControls } from "./controls";
import { createFakeCrypto } from "./crypto";
import { createFakeEncoding } from "./encoding";
import { createFakeFiles } from "./files";
import { createFakeImaging } from "./imaging";
import { createFakeKeys } from "./keys";
import { createPaddingRecords } from "./library/padding";
import { scanPhotosDirectory } from "./library/photos-directory";
import { createFakeMedia } from "./media";
import { createFakeSharing } from "./sharing";
import { createFakeStorage } from "./storage";
import { createFakeSystem } from "./system";
import { createFakeThumbnails } from "./thumbnails";
import { createWorld, type World } from "./world/world";

export interface FakePhoneOptions {
  /** Created when missing. A second phone over the same directory resumes its state. */
  stateDirectory: string;
  os: OperatingSystem;
  /** Its media files are the library and its subdirectories are albums. It is never written to. */
  photosDirectory?: string;
  /** Pads the library with lightweight assets to this total. */
  itemCount?: number;
}

export interface FakePhone {
  device: Device;
  controls: PhoneControls;
  /** For the dev host. Tests use `controls`. */
  world: World;
}

export async function createFakePhone({
  stateDirectory,
  os,
  photosDirectory,
  itemCount = 0,
}: FakePhoneOptions): Promise<FakePhone> {
  const world = createWorld(os, stateDirectory, photosDirectory);
  const baseRecords = photosDirectory ? await scanPhotosDirectory(world, photosDirectory) : [];
  const padding = await createPaddingRecords(world, baseRecords, itemCount - baseRecords.length);
  world.catalog.loadRecords([...padding, ...baseRecords]);

  const device: Device = {
    authenticator: createFakeAuthenticator(world),
    crypto: createFakeCrypto(),
    encoding: createFakeEncoding(),
    files: createFakeFiles(world),
    imaging: createFakeImaging(world),
    keys: createFakeKeys(world),
    media: createFakeMedia(world),
    sharing: createFakeSharing(world),
    storage: createFakeStorage(world),
    system: createFakeSystem(world),
    thumbnails: createFakeThumbnails(world),
  };
  return { device, controls: createControls(world), world };
}
