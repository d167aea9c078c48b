export interface SecretEntry {
  /** Letters, digits, ".", "-" and "_" only. */
  name: string;
  /**
   * "biometric": the OS releases the value after a strong biometric prompt, and invalidates it when
   * the enrolled biometrics change. "device": the OS releases it whenever the phone is unlocked.
   */
  protection: "biometric" | "device";
  /** Text of the system prompt for a "biometric" entry. */
  promptMessage?: string;
}

/**
 * The platform secure store. A dismissed prompt rejects with code "PROMPT_CANCELLED". No rejection
 * means that the entry is missing.
 */
export interface KeyStore {
  /** Resolves to null when the entry is missing or has been invalidated. */
  readSecret: (entry: SecretEntry) => Promise<string | null>;
  /** Android prompts when `entry.protection` is "biometric"; iOS prompts only on overwrite. */
  writeSecret: (entry: SecretEntry, value: string) => Promise<void>;
  deleteSecret: (entry: SecretEntry) => Promise<void>;
}
