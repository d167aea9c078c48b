/**
 * Plaintext key-value storage. A write to one key is atomic; writes to several keys are not.
 * Android writes a value over about 2 MB but then fails to read it.
 */
export interface KeyValueStorage {
  /** Resolves to null when `key` is missing, and rejects when the read fails. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}
