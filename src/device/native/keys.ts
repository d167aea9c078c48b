import type * as SecureStore from "expo-secure-store";

import { CodedError } from "../errors";
import type { KeyStore, SecretEntry } from "../keys";

export function createKeyStore(secureStore: typeof SecureStore): KeyStore {
  function getOptions(entry: SecretEntry): SecureStore.SecureStoreOptions {
    return {
      // Part of the stored format: changing the service name orphans every existing key.
      keychainService: `glassine.${entry.protection}`,
      keychainAccessible: secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      requireAuthentication: entry.protection === "biometric",
      ...(entry.promptMessage ? { authenticationPrompt: entry.promptMessage } : {}),
    };
  }

  return {
    readSecret: (entry) =>
      secureStore.getItemAsync(entry.name, getOptions(entry)).catch(rethrowStoreError),
    writeSecret: (entry, value) =>
      secureStore.setItemAsync(entry.name, value, getOptions(entry)).catch(rethrowStoreError),
    deleteSecret: (entry) => secureStore.deleteItemAsync(entry.name, getOptions(entry)),
  };
}

/** A dismissed prompt shares its `code` with other failures, so only the message identifies it. */
function rethrowStoreError(error: unknown): never {
  if (error instanceof Error && error.message.includes("User canceled")) {
    throw new CodedError("PROMPT_CANCELLED", "The prompt was dismissed", { cause: error });
  }
  throw error;
}
