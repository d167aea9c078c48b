import { expect, test } from "vitest";

import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import { waitForState } from "../../../test/wait-for-state";

test("the first start on iOS shows no access prompt", async () => {
  const { device, controls } = await createTestPhone({ os: "ios", access: "undetermined" });
  await startTestApp(device);
  expect(controls.listPrompts()).toEqual([]);
});

test("change events arrive after access is granted", async () => {
  const { device, controls } = await createTestPhone({ os: "ios", access: "undetermined" });
  const { library } = await startTestApp(device);
  controls.setAccess("full");
  await library.refreshAssets();

  const { id } = await controls.addAsset();

  const { assets } = await waitForState(library.store, (state) => state.assets.length > 0);
  expect(assets).toMatchObject([{ id }]);
});
