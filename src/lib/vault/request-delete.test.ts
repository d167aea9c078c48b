import { expect, test } from "vitest";

import {
  createVaultApp,
  hidePhotos,
  listVaultFiles,
  listVaultItems,
} from "../../../test/test-vault";
import { requestDelete } from "./request-delete";

test("a confirmed deletion removes both files of a Live Photo and no other item", async () => {
  const running = await createVaultApp({ os: "ios" });
  await hidePhotos(running, [{ filename: "kept.jpg" }, { subtypes: ["livePhoto"] }]);
  const items = await listVaultItems(running.app);

  await requestDelete(
    running.app,
    items.filter(({ filename }) => filename !== "kept.jpg"),
  );

  expect(await listVaultItems(running.app)).toMatchObject([{ filename: "kept.jpg" }]);
  expect(listVaultFiles(running.controls)).toHaveLength(1);
});

test("a cancelled confirmation deletes nothing", async () => {
  const running = await createVaultApp();
  await hidePhotos(running, [{}]);
  running.dialogs.cancelledTitle = /permanently/;

  await requestDelete(running.app, await listVaultItems(running.app));

  expect(listVaultFiles(running.controls)).toHaveLength(1);
});
