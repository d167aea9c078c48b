import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { Random } from "../../../dev/samples/drawing/random";
import {
  createPlaylist,
  getSlide,
  movePlaylist,
  restartPlaylist,
  updatePlaylist,
} from "./playlist";
import type { Playlist } from "./playlist";

const ONCE = { shuffle: false, repeat: false };
const REPEATED = { shuffle: false, repeat: true };
const SHUFFLED = { shuffle: true, repeat: true };

function createItems(count: number) {
  return Array.from({ length: count }, (_, index) => ({ id: String(index) }));
}

/** Returns the ids of at most `slideCount` slides, starting with the current one. */
function playSlides(start: Playlist<{ id: string }>, slideCount: number) {
  let playlist = start;
  const ids = [getSlide(playlist, 0)!.id];
  while (ids.length < slideCount && getSlide(playlist, 1)) {
    playlist = movePlaylist(playlist, 1);
    ids.push(getSlide(playlist, 0)!.id);
  }
  return ids;
}

beforeEach(() => {
  const random = new Random(1);
  vi.spyOn(Math, "random").mockImplementation(() => random.nextFloat());
});

afterEach(() => {
  vi.restoreAllMocks();
});

test.each([
  [1, ONCE, "0"],
  [2, ONCE, "01"],
  [1, REPEATED, "000000"],
  [2, REPEATED, "010101"],
  [4, REPEATED, "012301"],
])("%i items with %j play as %s", (itemCount, options, expectedIds) => {
  expect(playSlides(createPlaylist(createItems(itemCount), options), 6).join("")).toBe(expectedIds);
});

test.each([1, 2, 7, 10_000])("each shuffled round of %i items shows each once", (itemCount) => {
  const ids = playSlides(createPlaylist(createItems(itemCount), SHUFFLED), 3 * itemCount);

  for (const start of [0, itemCount, 2 * itemCount]) {
    expect(new Set(ids.slice(start, start + itemCount)).size).toBe(itemCount);
  }
});

test("each shuffled round has a new order", () => {
  const ids = playSlides(createPlaylist(createItems(20), SHUFFLED), 40);

  expect(ids.slice(20)).not.toEqual(ids.slice(0, 20));
});

test.each([2, 3])("shuffling %i items never shows one twice in a row", (itemCount) => {
  const ids = playSlides(createPlaylist(createItems(itemCount), SHUFFLED), 200);

  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});

test("moving back across rounds retraces the shuffled order", () => {
  const roundEnd = movePlaylist(createPlaylist(createItems(5), SHUFFLED), 4);

  const returned = movePlaylist(movePlaylist(roundEnd, 1), -1);

  expect(playSlides(returned, 6)).toEqual(playSlides(roundEnd, 6));
});

test("there is no slide before the first", () => {
  const playlist = createPlaylist(createItems(3), REPEATED);

  expect(movePlaylist(playlist, -1)).toBe(playlist);
});

test("a restart counts as a move, so that a single slide plays again", () => {
  expect(restartPlaylist(createPlaylist(createItems(1), ONCE)).moveCount).toBe(1);
});

test("a removed item leaves a shuffled round, and the rest keep their order", () => {
  const items = createItems(10);
  const playlist = movePlaylist(createPlaylist(items, SHUFFLED), 3);
  const [currentId, removedId, ...laterIds] = playSlides(playlist, 7);

  const updated = updatePlaylist(
    playlist,
    items.filter(({ id }) => id !== removedId),
  );

  expect(playSlides(updated, 6)).toEqual([currentId, ...laterIds]);
  expect(playSlides(updated, 30)).not.toContain(removedId);
});

test("an added item joins the end of a shuffled round", () => {
  const playlist = createPlaylist(createItems(5), SHUFFLED);

  const updated = updatePlaylist(playlist, createItems(6));

  expect(playSlides(updated, 6)).toEqual([...playSlides(playlist, 5), "5"]);
});

test("an emptied list has no slide", () => {
  expect(getSlide(updatePlaylist(createPlaylist(createItems(2), SHUFFLED), []), 0)).toBeUndefined();
});
