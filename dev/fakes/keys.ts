import fs from "node:fs";
import path from "node:path";

import { CodedError } from "../../src/device/errors";
import type { KeyStore, SecretEntry } from "../../src/device/keys";
import { showAuthenticationPrompt } from "./authenticator";
import { readJsonFile, writeJsonFile } from "./world/json-file";
import type { World } from "./world/world";

interface StoredSecret {
  value: string;
  biometricGeneration: number;
}

async function requireBiometrics(world: World, entry: SecretEntry): Promise<void> {
  const errorCode = world.os === "android" ? "ERR_AUTHENTICATION" : "ERR_KEY_CHAIN";
  if (world.settings.values.securityLevel !== "strongBiometric") {
    throw new CodedError(errorCode, "No strong biometrics are enrolled");
  }
  const result = await showAuthenticationPrompt(world, entry.promptMessage ?? "Confirm it's you");
  if (result === "cancelled") throw new CodedError("PROMPT_CANCELLED", "User canceled the prompt");
  if (result !== "success") throw new CodedError(errorCode, `Authentication result: ${result}`);
}

/** Stores each entry in its own file under `keychain/`. */
export function createFakeKeys(world: World): KeyStore {
  const { os, disk, settings } = world;

  function getEntryPath({ name, protection }: SecretEntry): string {
    if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid secure store entry name: ${name}`);
    return path.join(disk.keychainDirectory, `${protection}.${name}.json`);
  }

  return {
    readSecret: async (entry) => {
      const secret = readJsonFile<StoredSecret | null>(getEntryPath(entry), null);
      if (!secret) return null;
      if (entry.protection === "biometric") {
        if (secret.biometricGeneration !== settings.values.biometricGeneration) return null;
        await requireBiometrics(world, entry);
      }
      return secret.value;
    },
    writeSecret: async (entry, value) => {
      const entryPath = getEntryPath(entry);
      const { securityLevel, biometricGeneration } = settings.values;
      const isSilentInsert =
        os === "ios" && securityLevel === "strongBiometric" && !fs.existsSync(entryPath);
      if (entry.protection === "biometric" && !isSilentInsert)
        await requireBiometrics(world, entry);
      writeJsonFile(entryPath, { value, biometricGeneration } satisfies StoredSecret);
    },
    deleteSecret: async (entry) => fs.rmSync(getEntryPath(entry), { force: true }),
  };
}
