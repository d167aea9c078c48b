import { describe, expect, test, vi } from "vitest";

import { CodedError } from "../errors";
import { createMediaLibrary } from "./media";

const ROOT_ID_PREFIXES = { android: "content://media/external/images/media/", ios: "ph://" };
const FULL = { status: "granted", granted: true, canAskAgain: true, accessPrivileges: "all" };
const LIMITED = { ...FULL, accessPrivileges: "limited" };
const DENIED = { status: "denied", granted: false, canAskAgain: false, accessPrivileges: "none" };

/** Every id exists, except "deleted". The query for "failing" fails. */
async function queryAsset(id: string) {
  if (id.endsWith("deleted")) throw new CodedError("ERR_ASSET_NOT_FOUND", "not found");
  if (id.endsWith("failing")) throw new CodedError("ERR_ASSET_QUERY", "null cursor");
  return id;
}

function createFixture(os: "android" | "ios", { permission = FULL, androidApiLevel = 34 } = {}) {
  class Asset {
    static create = vi.fn();
    static delete = vi.fn();
    constructor(readonly id: string) {}
    getMediaType() {
      return queryAsset(this.id);
    }
  }
  const files = { getFileSize: async () => 4, syncFile: vi.fn() };
  const legacyApi = {
    createAssetAsync: vi.fn().mockResolvedValue({ id: "9", uri: "file:///DCIM/a #1.svg" }),
    getAlbumsAsync: vi.fn().mockResolvedValue([{ id: "1", title: "Trip" }]),
    getAssetContentUriAsync: (id: string) => queryAsset(ROOT_ID_PREFIXES.android + id),
    getAssetsAsync: vi.fn(),
  };
  const media = createMediaLibrary({
    files,
    legacyApi,
    permissionsAndroid: { check: async () => false },
    platform: { os, androidApiLevel: os === "ios" ? 0 : androidApiLevel },
    rootApi: { Asset, getPermissionsAsync: async () => permission },
  } as never);
  return { media, files, legacyApi, createRootAsset: Asset.create, deleteRootAssets: Asset.delete };
}

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("findExistingIds omits only the deleted one of 1,001 ids", async () => {
    const assetIds = Array.from({ length: 1000 }, (_, index) => String(index));
    expect(await createFixture(os).media.findExistingIds(["deleted", ...assetIds])).toEqual(
      assetIds,
    );
  });

  test("findExistingIds rejects when one query fails", async () => {
    await expect(createFixture(os).media.findExistingIds(["1", "failing"])).rejects.toThrow(
      "null cursor",
    );
  });

  test("findExistingIds rejects without access", async () => {
    const { media } = createFixture(os, { permission: DENIED });
    await expect(media.findExistingIds(["deleted"])).rejects.toThrow('access level "denied"');
  });

  test("deleteAssets sends the existing assets' root ids in one request", async () => {
    const { media, deleteRootAssets } = createFixture(os);
    await media.deleteAssets(["1", "deleted", "2"]);
    const prefix = ROOT_ID_PREFIXES[os];
    expect(deleteRootAssets).toHaveBeenCalledExactlyOnceWith([
      { id: `${prefix}1` },
      { id: `${prefix}2` },
    ]);
  });
});

test.each([
  ["android", "limited", true, LIMITED],
  ["ios", "limited", false, LIMITED],
  ["android", "denied", true, { ...DENIED, canAskAgain: true }],
  ["ios", "undetermined", true, { ...DENIED, status: "undetermined" }],
  ["ios", "full", false, FULL],
] as const)(
  "%s reports %s access with canAskAgain %s",
  async (os, level, canAskAgain, permission) => {
    expect(await createFixture(os, { permission }).media.getAccess()).toEqual({
      level,
      canAskAgain,
    });
  },
);

test.each([
  [29, false],
  [30, true],
])("API level %i has hasDeletePrompt %s", (androidApiLevel, expected) => {
  expect(createFixture("android", { androidApiLevel }).media.hasDeletePrompt).toBe(expected);
});

test.each([
  [28, true],
  [29, false],
])(
  "API level %i without ACCESS_MEDIA_LOCATION has location access %s",
  async (androidApiLevel, expected) => {
    expect(await createFixture("android", { androidApiLevel }).media.hasLocationAccess()).toBe(
      expected,
    );
  },
);

test("listAssets requests both media types in row order", async () => {
  const { media, legacyApi } = createFixture("android");
  legacyApi.getAssetsAsync.mockResolvedValue({ assets: [], hasNextPage: false, totalCount: 0 });
  await media.listAssets({ order: "insertion", pageSize: 50, cursor: "100" });
  expect(legacyApi.getAssetsAsync).toHaveBeenCalledWith({
    first: 50,
    after: "100",
    mediaType: ["photo", "video"],
    sortBy: "default",
  });
});

test("listAlbums pages through an iOS album's members", async () => {
  const { media, legacyApi } = createFixture("ios");
  legacyApi.getAssetsAsync.mockImplementation(async ({ after }) =>
    after === "a"
      ? { assets: [{ id: "b" }], hasNextPage: false, endCursor: "b" }
      : { assets: [{ id: "a" }], hasNextPage: true, endCursor: "a" },
  );
  expect(await media.listAlbums()).toEqual([{ id: "1", name: "Trip", assetIds: ["a", "b"] }]);
});

test("listAlbums is empty under limited access on iOS", async () => {
  expect(await createFixture("ios", { permission: LIMITED }).media.listAlbums()).toEqual([]);
});

describe("createAsset on Android", () => {
  function createSvgFixture() {
    const fixture = createFixture("android");
    fixture.createRootAsset.mockRejectedValue(new Error("Invalid MIME type: image/svg+xml"));
    return fixture;
  }

  test("uses the legacy API for a MIME type that the root API refuses", async () => {
    expect(await createSvgFixture().media.createAsset("file:///a.svg")).toMatchObject({ id: "9" });
  });

  test("does not repeat a creation that failed for another reason", async () => {
    const { media, createRootAsset, legacyApi } = createFixture("android");
    createRootAsset.mockRejectedValue(new Error("ENOSPC"));
    await expect(media.createAsset("file:///a.jpg")).rejects.toThrow("ENOSPC");
    expect(legacyApi.createAssetAsync).not.toHaveBeenCalled();
  });

  test("flushes the new file", async () => {
    const { media, files } = createSvgFixture();
    await media.createAsset("file:///a.svg");
    expect(files.syncFile).toHaveBeenCalledExactlyOnceWith("file:///DCIM/a%20%231.svg");
  });

  test("returns the asset when the flush fails", async () => {
    const { media, files } = createSvgFixture();
    files.syncFile.mockRejectedValue(new Error("EINVAL"));
    expect(await media.createAsset("file:///a.svg")).toMatchObject({ id: "9" });
  });
});
