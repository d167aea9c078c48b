import { afterEach, describe, expect, test, vi } from "vitest";

import type { AssetProperties } from "../../../dev/fakes/library/stored-assets";
import { startTestApp } from "../../../test/test-app";
import { createTestPhone } from "../../../test/test-phone";
import type { OperatingSystem } from "../../device/system";
import { getYearRange } from "./date-ranges";
import type { SearchFilters } from "./filters";

const createNoon = (date: string) => new Date(`${date}T12:00`);
const ODD_FILENAME = "a #1 %20 é🎂.jpg";
const LIBRARY: AssetProperties[] = [
  { filename: "breakfast.jpg", creationTime: createNoon("2024-01-10") },
  { filename: "dinner.jpg", creationTime: createNoon("2024-01-09") },
  { filename: "Screenshot_1.png", creationTime: createNoon("2023-12-05") },
  { filename: "chat.png", creationTime: createNoon("2023-06-05"), album: "Screenshots" },
  { filename: "waves.mp4", creationTime: createNoon("2021-03-20"), album: "Road Trip" },
  { filename: "pie.jpg", creationTime: createNoon("2021-03-14") },
  { filename: ODD_FILENAME, creationTime: createNoon("2020-07-01") },
  {
    filename: "IMG_20190314_202155.jpg",
    creationTime: createNoon("2019-03-14"),
    album: "Road Trip",
  },
  { filename: "snow.mp4", creationTime: createNoon("2019-02-01") },
];

async function createFixture(library = LIBRARY, os: OperatingSystem = "android") {
  const { controls, device } = await createTestPhone({ os });
  controls.setWallClock(createNoon("2024-01-10"));
  for (const input of library) await controls.addAsset({ bytes: new Uint8Array(1), ...input });
  const app = await startTestApp(device);
  await app.search.refreshIndex();
  return {
    app,
    controls,
    getId: (filename: string) =>
      controls.listAssets().find((asset) => asset.filename === filename)!.id,
    findNames: (text: string, filters: SearchFilters = {}) =>
      app.search
        .createSelector(text, filters)()
        .map((asset) => asset.filename),
  };
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["video", ["waves.mp4", "snow.mp4"]],
  ["video march 2021", ["waves.mp4"]],
  ["  VIDEOS   from March, 2021 ", ["waves.mp4"]],
  ["photos mar 2021", ["pie.jpg"]],
  ["march2021", ["waves.mp4", "pie.jpg"]],
  ["2021", ["waves.mp4", "pie.jpg"]],
  ["2021-03", ["waves.mp4", "pie.jpg"]],
  ["2021-03-14", ["pie.jpg"]],
  ["2021/3/14", ["pie.jpg"]],
  ["3/14/2021", ["pie.jpg"]],
  ["14.03.2021", ["pie.jpg"]],
  ["14th March 2021", ["pie.jpg"]],
  ["march 14", ["pie.jpg", "IMG_20190314_202155.jpg"]],
  ["2021-02-42", []],
  ["today", ["breakfast.jpg"]],
  ["yesterday", ["dinner.jpg"]],
  ["this week", ["breakfast.jpg", "dinner.jpg"]],
  ["last month", ["Screenshot_1.png"]],
  ["Last  Year", ["Screenshot_1.png", "chat.png"]],
  ["chat last year", ["chat.png"]],
  ["img_20190314_202155.JPG", ["IMG_20190314_202155.jpg"]],
  ["2155", ["IMG_20190314_202155.jpg"]],
  [ODD_FILENAME, [ODD_FILENAME]],
  ["#1", [ODD_FILENAME]],
  ["%20", [ODD_FILENAME]],
  ["🎂", [ODD_FILENAME]],
  ["(pie[*", ["pie.jpg"]],
  ["video 2023", []],
])("%j finds %j", async (text, expected) => {
  expect((await createFixture()).findNames(text)).toEqual(expected);
});

describe.each(["android", "ios"] as const)("on %s", (os) => {
  test("a device album's name combines with a year", async () => {
    const { findNames } = await createFixture(LIBRARY, os);
    expect(findNames("trips 2019")).toEqual(["IMG_20190314_202155.jpg"]);
  });

  test("the album filter keeps the members of a device album", async () => {
    const { app, findNames } = await createFixture(LIBRARY, os);
    const album = app.albumSummaries.getDeviceAlbums().find(({ name }) => name === "Road Trip")!;
    expect(findNames("", { album: album.source })).toEqual([
      "waves.mp4",
      "IMG_20190314_202155.jpg",
    ]);
  });

  test.each(["screenshot", "Screenshots"])("%j ignores a user album of that name", async (text) => {
    const { app, findNames, getId } = await createFixture(LIBRARY, os);
    const album = await app.albums.createAlbum("Screenshots to take");
    app.albumItems.addAssets(album.id, [getId("pie.jpg")]);
    expect(findNames(text)).toEqual(["Screenshot_1.png", "chat.png"]);
  });
});

test("an iOS screenshot is found by its subtype", async () => {
  const screenshot = { filename: "IMG_0001.PNG", subtypes: ["screenshot"] } as const;
  const { findNames } = await createFixture([screenshot, { filename: "IMG_0002.PNG" }], "ios");
  expect(findNames("screenshot")).toEqual(["IMG_0001.PNG"]);
});

test("a number that looks like a year also finds the file with that number", async () => {
  const { findNames } = await createFixture([{ filename: "IMG_2021.JPG" }]);
  expect(findNames("2021")).toEqual(["IMG_2021.JPG"]);
});

test.each<[SearchFilters, string[]]>([
  [{ mediaType: "video" }, ["waves.mp4", "snow.mp4"]],
  [{ isScreenshot: true }, ["Screenshot_1.png", "chat.png"]],
  [{ isFavorite: true }, ["pie.jpg", "snow.mp4"]],
  [{ dateRange: getYearRange(2021) }, ["waves.mp4", "pie.jpg"]],
  [{ isFavorite: true, mediaType: "photo" }, ["pie.jpg"]],
  [{ album: { kind: "userAlbum", albumId: "deleted" } }, []],
])("the filters %j keep %j", async (filters, expected) => {
  const { app, findNames, getId } = await createFixture();
  app.favorites.setFavorite([getId("pie.jpg"), getId("snow.mp4")], true);
  expect(findNames("", filters)).toEqual(expected);
});

test("a renamed user album is found by its new name only", async () => {
  const { app, findNames, getId } = await createFixture();
  const album = await app.albums.createAlbum("Baking");
  app.albumItems.addAssets(album.id, [getId("pie.jpg")]);
  expect(findNames("baking")).toEqual(["pie.jpg"]);

  app.albums.renameAlbum(album.id, "Pâtisserie");

  expect([findNames("baking"), findNames("patisserie")]).toEqual([[], ["pie.jpg"]]);
});

test.each([
  ["2021-12-31", 1],
  ["december 2021", 1],
  ["2022-01-01", 0],
  ["january", 0],
  ["2022", 0],
])("for a photo from 23:30 on 31 December at UTC-5, %j finds %i", async (text, expected) => {
  vi.stubEnv("TZ", "America/New_York");
  const creationTime = new Date("2021-12-31T23:30-05:00");
  const { findNames } = await createFixture([
    { filename: "PXL_20220101_043000.jpg", creationTime },
  ]);
  expect(findNames(text)).toHaveLength(expected);
});

test("a new asset is found once the index is refreshed", async () => {
  const { app, controls, findNames } = await createFixture();
  await controls.addAsset({ filename: "kitten.jpg" });
  await app.library.refreshAssets();

  await app.search.refreshIndex();

  expect(findNames("kitten")).toEqual(["kitten.jpg"]);
});

test("filenames are found in every block of a large index", async () => {
  const { app, controls, findNames } = await createFixture([]);
  await controls.addAssets(2000, (index) => ({
    filename: `${index}.jpg`,
    creationTime: 1e12 - index,
  }));
  await app.library.refreshAssets();
  await app.search.refreshIndex();

  const allNames = Array.from({ length: 2000 }, (_, index) => `${index}.jpg`);
  expect(findNames("51")).toEqual(allNames.filter((name) => name.includes("51")));
});
