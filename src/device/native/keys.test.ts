import { expect, test, vi } from "vitest";

import { createKeyStore } from "./keys";

const ENTRY = { name: "key", protection: "biometric" } as const;

const createFailingStore = (message: string) =>
  createKeyStore({ getItemAsync: () => Promise.reject(new Error(message)) } as never);

test.each([
  ["biometric", "glassine.biometric", true],
  ["device", "glassine.device", false],
] as const)(
  "stores a %s entry under %s",
  async (protection, keychainService, requireAuthentication) => {
    const setItemAsync = vi.fn().mockResolvedValue(undefined);
    const keys = createKeyStore({ setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 } as never);
    await keys.writeSecret({ name: "key", protection }, "secret");
    expect(setItemAsync).toHaveBeenCalledWith("key", "secret", {
      keychainService,
      keychainAccessible: 6,
      requireAuthentication,
    });
  },
);

test.each([
  "Could not Authenticate the user: User canceled the authentication. Cancel",
  "Calling the 'getValueWithKeyAsync' function has failed\n→ Caused by: User canceled the operation.",
])("maps %j to PROMPT_CANCELLED", async (message) => {
  await expect(createFailingStore(message).readSecret(ENTRY)).rejects.toMatchObject({
    code: "PROMPT_CANCELLED",
  });
});

test("does not report another failure as a missing entry", async () => {
  await expect(createFailingStore("Lockout").readSecret(ENTRY)).rejects.toThrow("Lockout");
});
