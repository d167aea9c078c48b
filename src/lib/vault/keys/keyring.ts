import { CodedError } from "../../../device/errors";

export interface VaultKey {
  id: string;
  bytes: Uint8Array;
}

/** One holder's access to the vault keys. The open vault and each job have their own keyring. */
export interface Keyring {
  /** Newest first. New files use the first key. Empty when every key is lost. */
  listKeys: () => readonly VaultKey[];
  getKey: (keyId: string) => VaultKey;
  addKey: (key: VaultKey) => void;
  /** Makes every later call throw with code "VAULT_LOCKED". */
  dropKeys: () => void;
}

export function createLockedError(): CodedError {
  return new CodedError("VAULT_LOCKED", "The vault keys are not in memory.");
}

export function createKeyring(initialKeys: readonly VaultKey[]): Keyring {
  // The bytes are released and not zeroed, so an encryption in flight never uses an all-zero key.
  let keys: readonly VaultKey[] | null = initialKeys;

  function listKeys(): readonly VaultKey[] {
    if (!keys) throw createLockedError();
    return keys;
  }

  return {
    listKeys,
    getKey(keyId) {
      const key = listKeys().find(({ id }) => id === keyId);
      if (!key) throw new Error(`The keyring has no key ${keyId}.`);
      return key;
    },
    addKey(key) {
      keys = [key, ...listKeys()];
    },
    dropKeys() {
      keys = null;
    },
  };
}
