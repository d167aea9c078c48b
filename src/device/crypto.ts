export const AES_KEY_BYTES = 32;
export const GCM_IV_BYTES = 12;
export const GCM_TAG_BYTES = 16;

export interface GcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  associatedData?: Uint8Array;
}

export interface GcmEncryptor {
  /** Resolves to ciphertext of the same length as `plaintext`. */
  update: (plaintext: Uint8Array) => Promise<Uint8Array>;
  /** Resolves to the authentication tag. */
  final: () => Promise<Uint8Array>;
}

export interface GcmDecryptor {
  /** Resolves to plaintext that is unauthenticated until `final` resolves. */
  update: (ciphertext: Uint8Array) => Promise<Uint8Array>;
  /** Rejects with code "TAG_MISMATCH" unless `tag` is `GCM_TAG_BYTES` long and matches. */
  final: (tag: Uint8Array) => Promise<void>;
}

export interface Sha256Hasher {
  update: (bytes: Uint8Array) => Promise<void>;
  /** Resolves to the digest in lowercase hex. */
  final: () => Promise<string>;
}

/** AES-256-GCM, SHA-256 and PBKDF2. */
export interface CryptoProvider {
  getRandomBytes: (byteCount: number) => Promise<Uint8Array>;
  createEncryptor: (parameters: GcmParameters) => Promise<GcmEncryptor>;
  createDecryptor: (parameters: GcmParameters) => Promise<GcmDecryptor>;
  createHasher: () => Promise<Sha256Hasher>;
  /** Resolves to the SHA-256 of `bytes` in lowercase hex. */
  hashBytes: (bytes: Uint8Array) => Promise<string>;
  /** Resolves to `AES_KEY_BYTES` of PBKDF2-HMAC-SHA256, computed off the JavaScript thread. */
  deriveKey: (password: Uint8Array, salt: Uint8Array, iterations: number) => Promise<Uint8Array>;
}
