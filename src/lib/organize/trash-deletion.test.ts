import { describe, expect, test, vi } from "vitest";

import { startAppWithAssets } from "../../../test/test-app";
import { pressDialogButton } from "../../../test/test-dialogs";
import { getStatusText } from "../../../test/test-vault";
import type { OperatingSystem } from "../../device/system";
import { getIds } from "../grid/media-item";
import type { Services } from "../services";

function listTrash(app: Services) {
  return app.assetLists.createSelector({ kind: "trash" })();
}

async function emptyTrash(app: Services, ...buttonLabels: string[]) {
  const deletion = app.trashDeletion.deletePermanently(listTrash(app));
  for (const label of buttonLabels) await pressDialogButton(app, label);
  await deletion;
}

async function startWithTrash(itemCount: number, os?: OperatingSystem) {
  const fixture = await startAppWithAssets([], { itemCount, os });
  fixture.app.trash.trashAssets(getIds(fixture.controls.listAssets()));
  return fixture;
}

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("2,500 items are deleted in three batches", async () => {
    const { app, controls } = await startWithTrash(2500, os);

    await emptyTrash(app, "Delete 2,500 permanently");

    expect(controls.listPrompts("delete")).toHaveLength(3);
    expect(controls.listAssets()).toEqual([]);
    expect(getStatusText(app)).toBe("2,500 items deleted");
  });

  test("when the second batch of 2,500 items is refused, the rest stay in Trash", async () => {
    const { app, controls } = await startWithTrash(2500, os);
    controls.answerNextPrompt("delete", "Delete");
    controls.answerNextPrompt("delete", "Cancel");

    await emptyTrash(app, "Delete 2,500 permanently");

    expect(listTrash(app)).toHaveLength(1500);
    expect(controls.listAssets()).toHaveLength(1500);
    expect(getStatusText(app)).toBe("1,000 items deleted. 1,500 items stay in Trash.");
  });

  test("an item that another app has deleted does not block the rest", async () => {
    const { app, controls } = await startWithTrash(3, os);
    controls.deleteAsset(listTrash(app)[0]!.id);
    await emptyTrash(app, "Delete 3 permanently");
    expect([listTrash(app), controls.listAssets()]).toEqual([[], []]);
  });
});

test("cancelling the app's confirmation shows no system prompt", async () => {
  const { app, controls } = await startWithTrash(1);
  await emptyTrash(app, "Cancel");
  expect(controls.listPrompts("delete")).toEqual([]);
});

test.each([
  ["Keep in Trash", 1],
  ["Delete 1 now", 0],
])("with no system prompt, %j in a second dialog leaves %i", async (label, expected) => {
  const { app, controls } = await startWithTrash(1);
  controls.setDeletePrompt(false);
  await emptyTrash(app, "Delete 1 permanently", label);
  expect(controls.listAssets()).toHaveLength(expected);
});

test.each(["reject", "resolve"] as const)(
  "a partial deletion that %ss is counted exactly",
  async (outcome) => {
    const { app, controls } = await startWithTrash(3);
    controls.failNextDelete(2, outcome);
    await emptyTrash(app, "Delete 3 permanently");
    expect(getStatusText(app)).toBe("2 items deleted. 1 item stays in Trash.");
  },
);

test("an item restored during an earlier batch is not deleted", async () => {
  const { app, controls } = await startWithTrash(1002);
  const restoredIds = getIds(listTrash(app).slice(-1));
  controls.answerNextPrompt("delete", () => {
    app.trash.restoreAssets(restoredIds);
    return "Delete";
  });

  await emptyTrash(app, "Delete 1,002 permanently");

  expect(getIds(controls.listAssets())).toEqual(restoredIds);
});

test("Cancel in the status line stops before the next batch", async () => {
  const { app, controls } = await startWithTrash(1002);
  controls.answerNextPrompt("delete", () => {
    app.status.store.getState().jobs[0]!.controller.abort();
    return "Delete";
  });
  await emptyTrash(app, "Delete 1,002 permanently");
  expect(listTrash(app)).toHaveLength(2);
});

test("a failed query is reported and keeps the items in Trash", async () => {
  const { app, device } = await startWithTrash(2);
  vi.spyOn(device.media, "findExistingIds").mockRejectedValue(new Error("Query failed"));
  await emptyTrash(app, "Delete 2 permanently");
  expect(app.status.store.getState().message?.isError).toBe(true);
  expect(listTrash(app)).toHaveLength(2);
});

describe("a trashed duplicate", () => {
  async function startWithDuplicate() {
    const bytes = Uint8Array.of(1, 2, 3);
    const { app, assets, controls } = await startAppWithAssets([
      { filename: "kept.jpg", bytes },
      { filename: "copy.jpg", bytes },
      { filename: "other.jpg" },
    ]);
    const [keptId, copyId, otherId] = getIds(assets) as [string, string, string];
    app.keptCopies.recordCopies(new Map([[copyId, keptId]]));
    app.trash.trashAssets([copyId, otherId]);
    const listFilenames = () => controls.listAssets().map((asset) => asset.filename);
    return { app, controls, keptId, listFilenames };
  }

  test("is deleted with no warning while its kept copy exists", async () => {
    const { app, listFilenames } = await startWithDuplicate();
    await emptyTrash(app, "Delete 2 permanently");
    expect(listFilenames()).toEqual(["kept.jpg"]);
  });

  test.each([
    [["Skip 1 last copy", "Delete 1 permanently"], ["copy.jpg"]],
    [["Delete anyway", "Delete 2 permanently"], []],
    [["Cancel"], ["other.jpg", "copy.jpg"]],
  ])("that is the last copy, after %j, leaves %j", async (labels, expected) => {
    const { app, controls, keptId, listFilenames } = await startWithDuplicate();
    controls.deleteAsset(keptId);
    await emptyTrash(app, ...labels);
    expect(listFilenames()).toEqual(expected);
  });
});
