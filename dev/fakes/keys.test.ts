import { expect, test } from "vitest";

import { createTestPhone } from "../../test/test-phone";

const BIOMETRIC_ENTRY = { name: "key", protection: "biometric" } as const;
const DEVICE_ENTRY = { name: "key", protection: "device" } as const;

test("a new fingerprint invalidates only biometric entries", async () => {
  const { device, controls } = await createTestPhone();
  await device.keys.writeSecret(BIOMETRIC_ENTRY, "secret");
  await device.keys.writeSecret(DEVICE_ENTRY, "secret");

  controls.addFingerprint();

  expect(await device.keys.readSecret(BIOMETRIC_ENTRY)).toBeNull();
  expect(await device.keys.readSecret(DEVICE_ENTRY)).toBe("secret");
});

test("a cancelled prompt rejects with PROMPT_CANCELLED", async () => {
  const { device, controls } = await createTestPhone();
  await device.keys.writeSecret(BIOMETRIC_ENTRY, "secret");
  controls.answerNextPrompt("authenticate", "Cancel");

  await expect(device.keys.readSecret(BIOMETRIC_ENTRY)).rejects.toMatchObject({
    code: "PROMPT_CANCELLED",
  });
});

test.each([
  ["android", null],
  ["ios", "secret"],
] as const)("after clearing app data, %s reads %s", async (os, expected) => {
  const { device, controls } = await createTestPhone({ os });
  await device.keys.writeSecret(DEVICE_ENTRY, "secret");

  controls.clearAppData();

  expect(await device.keys.readSecret(DEVICE_ENTRY)).toBe(expected);
});
