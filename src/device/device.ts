import type { Authenticator } from "./authenticator";
import type { CryptoProvider } from "./crypto";
import type { Encoding } from "./encoding";
import type { FileSystem } from "./files";
import type { Imaging } from "./imaging";
import type { KeyStore } from "./keys";
import type { MediaLibrary } from "./media";
import type { Sharing } from "./sharing";
import type { KeyValueStorage } from "./storage";
import type { System } from "./system";
import type { Thumbnails } from "./thumbnails";

/** Every platform service that the app uses. The entry point builds it and passes it to `App`. */
export interface Device {
  authenticator: Authenticator;
  crypto: CryptoProvider;
  encoding: Encoding;
  files: FileSystem;
  imaging: Imaging;
  keys: KeyStore;
  media: MediaLibrary;
  sharing: Sharing;
  storage: KeyValueStorage;
  system: System;
  thumbnails: Thumbnails;
}
