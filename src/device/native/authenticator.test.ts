import { expect, test, vi } from "vitest";

import { createAuthenticator } from "./authenticator";

function createFixture(os = "android", androidApiLevel = 34) {
  const localAuthentication = {
    authenticateAsync: vi.fn().mockResolvedValue({ success: true }),
    cancelAuthenticate: vi.fn(),
    getEnrolledLevelAsync: vi.fn(),
  };
  const authenticator = createAuthenticator({
    localAuthentication,
    platform: { os, androidApiLevel },
  } as never);
  return { authenticator, ...localAuthentication };
}

test.each([
  [0, "none"],
  [1, "passcode"],
  [2, "weakBiometric"],
  [3, "strongBiometric"],
])("maps level %i to %s", async (level, expected) => {
  const { authenticator, getEnrolledLevelAsync } = createFixture();
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await authenticator.getSecurityLevel()).toBe(expected);
});

test.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["lockout", "lockout"],
  ["unknown: -1004", "failed"],
])("maps error %s to %s", async (error, expected) => {
  const { authenticator, authenticateAsync } = createFixture();
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authenticator.authenticateOwner("Unlock")).toBe(expected);
});

test("maps a rejection to failed", async () => {
  const { authenticator, authenticateAsync } = createFixture();
  authenticateAsync.mockRejectedValue(new Error("no activity"));
  expect(await authenticator.authenticateOwner("Unlock")).toBe("failed");
});

test.each([
  [29, "weak"],
  [30, "strong"],
])("API level %i requests %s biometrics", async (apiLevel, biometricsSecurityLevel) => {
  const { authenticator, authenticateAsync } = createFixture("android", apiLevel);
  await authenticator.authenticateOwner("Unlock");
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Unlock",
    biometricsSecurityLevel,
  });
});

test.each([
  ["android", 1],
  ["ios", 0],
])("%s cancels a stuck prompt %i times", async (os, callCount) => {
  const { authenticator, cancelAuthenticate } = createFixture(os);
  expect(await authenticator.authenticateOwner("Unlock")).toBe("success");
  expect(cancelAuthenticate).toHaveBeenCalledTimes(callCount);
});
