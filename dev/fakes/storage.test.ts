import { expect, test } from "vitest";

import { createTestPhone } from "../../test/test-phone";

test("Android writes a value over 2 MB but cannot read it", async () => {
  const { storage } = (await createTestPhone()).device;

  await storage.setItem("large", "x".repeat(3_000_000));

  await expect(storage.getItem("large")).rejects.toThrow("Row too big");
});

test("a key may contain path characters", async () => {
  const { storage } = (await createTestPhone()).device;

  await storage.setItem("../a/b:c", "value");

  expect(await storage.listKeys()).toEqual(["../a/b:c"]);
});
