import { expect, test } from "vitest";

import { validateNewPassword } from "./backup-password";

test.each(["", "seven77", "🌻🌻🌻🌻"])("%j is too short", (password) => {
  expect(validateNewPassword(password, password)).toHaveProperty("password");
});

test("a trailing space makes the confirmation differ", () => {
  expect(validateNewPassword("sunflower9", "sunflower9 ")).toHaveProperty("confirmation");
});

test("composed and combining accents are the same password", () => {
  expect(validateNewPassword("caf\u00E9 lait", "cafe\u0301 lait")).toBeNull();
});
