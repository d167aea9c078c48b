import { AES_KEY_BYTES, GCM_IV_BYTES, GCM_TAG_BYTES } from "../crypto";
import type { CryptoProvider, GcmDecryptor, GcmEncryptor, GcmParameters } from "../crypto";
import { CodedError } from "../errors";

const CIPHER_ALGORITHM = "aes-256-gcm";

// These interfaces use method syntax, whose parameters are bivariant, because
// react-native-quick-crypto declares `Buffer` where it accepts any `Uint8Array`.
interface CipherStream {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of the API that node:crypto and react-native-quick-crypto share. */
interface NodeCryptoModule {
  createCipheriv(
    algorithm: typeof CIPHER_ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof CIPHER_ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): CipherStream & { setAuthTag(tag: Uint8Array): unknown };
  createHash(algorithm: "sha256"): {
    update(data: Uint8Array): unknown;
    digest(encoding: "hex"): string;
  };
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    keyLength: number,
    digest: "sha256",
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
}

interface CryptoModules {
  nodeCrypto: NodeCryptoModule;
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array;
  digestSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
}

export function createCryptoProvider(modules: CryptoModules): CryptoProvider {
  const { nodeCrypto, getRandomValues, digestSha256 } = modules;
  return {
    getRandomBytes: async (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    createEncryptor: async (parameters) => createEncryptor(nodeCrypto, parameters),
    createDecryptor: async (parameters) => createDecryptor(nodeCrypto, parameters),
    createHasher: async () => {
      const hash = nodeCrypto.createHash("sha256");
      return {
        update: async (bytes) => {
          hash.update(bytes);
        },
        final: async () => hash.digest("hex"),
      };
    },
    hashBytes: async (bytes) => {
      // The app creates no SharedArrayBuffer.
      const digest = await digestSha256(bytes as Uint8Array<ArrayBuffer>);
      return encodeHex(new Uint8Array(digest));
    },
    deriveKey: (password, salt, iterations) =>
      new Promise((resolve, reject) => {
        nodeCrypto.pbkdf2(password, salt, iterations, AES_KEY_BYTES, "sha256", (error, key) => {
          if (key) resolve(createPlainView(key));
          else reject(error ?? new Error("pbkdf2 returned no key"));
        });
      }),
  };
}

function createEncryptor(nodeCrypto: NodeCryptoModule, parameters: GcmParameters): GcmEncryptor {
  assertIvLength(parameters.iv);
  const cipher = nodeCrypto.createCipheriv(CIPHER_ALGORITHM, parameters.key, parameters.iv);
  if (parameters.associatedData?.length) cipher.setAAD(parameters.associatedData);
  return {
    update: async (plaintext) => updateStream(cipher, plaintext),
    final: async () => {
      cipher.final();
      return createPlainView(cipher.getAuthTag());
    },
  };
}

function createDecryptor(nodeCrypto: NodeCryptoModule, parameters: GcmParameters): GcmDecryptor {
  assertIvLength(parameters.iv);
  const decipher = nodeCrypto.createDecipheriv(CIPHER_ALGORITHM, parameters.key, parameters.iv);
  if (parameters.associatedData?.length) decipher.setAAD(parameters.associatedData);
  return {
    update: async (ciphertext) => updateStream(decipher, ciphertext),
    final: async (tag) => {
      // Both implementations accept a truncated tag, which is easier to forge.
      if (tag.length !== GCM_TAG_BYTES) {
        const message = `tag is ${tag.length} bytes, expected ${GCM_TAG_BYTES}`;
        throw new CodedError("TAG_MISMATCH", message);
      }
      try {
        decipher.setAuthTag(tag);
        decipher.final();
      } catch (cause) {
        throw new CodedError("TAG_MISMATCH", "GCM authentication failed", { cause });
      }
    },
  };
}

function assertIvLength(iv: Uint8Array): void {
  if (iv.length !== GCM_IV_BYTES) {
    throw new RangeError(`iv is ${iv.length} bytes, expected ${GCM_IV_BYTES}`);
  }
}

/** Skips empty `data`: its pointer can be null, which OpenSSL's GCM treats as the final call. */
function updateStream(stream: CipherStream, data: Uint8Array): Uint8Array {
  return data.length === 0 ? new Uint8Array(0) : createPlainView(stream.update(data));
}

/** Drops the `Buffer` prototype, whose `slice` returns a view where callers expect a copy. */
function createPlainView(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
