import type { Identified } from "../grid/media-item";
import { updateCursor } from "../viewer/list-cursor";

interface PlaylistOptions {
  shuffle: boolean;
  repeat: boolean;
}

/** The order of a slideshow. A round contains each item exactly once. */
export interface Playlist<Item> {
  items: readonly Item[];
  options: PlaylistOptions;
  /** Empty in the first round. */
  previousRound: readonly Item[];
  round: readonly Item[];
  /** Empty without repeat. It exists in advance so that its first slide can load. */
  nextRound: readonly Item[];
  /** The index in `round` of the current slide. */
  index: number;
  /** Changes on every move, also between two showings of the same item. */
  moveCount: number;
}

/** The inside-out Fisher-Yates shuffle. */
function shuffleItems<Item>(items: readonly Item[]): Item[] {
  const shuffled: Item[] = [];
  for (const item of items) {
    const index = Math.floor(Math.random() * (shuffled.length + 1));
    shuffled.push(shuffled[index] ?? item);
    shuffled[index] = item;
  }
  return shuffled;
}

/** A shuffled round of several items never starts with the item that ended `round`. */
function createNextRound<Item>(round: readonly Item[], options: PlaylistOptions): readonly Item[] {
  if (!options.repeat) return [];
  if (!options.shuffle) return round;
  const nextRound = shuffleItems(round);
  return nextRound[0] === round[round.length - 1] ? nextRound.reverse() : nextRound;
}

export function createPlaylist<Item>(
  items: readonly Item[],
  options: PlaylistOptions,
): Playlist<Item> {
  const round = options.shuffle ? shuffleItems(items) : items;
  const nextRound = createNextRound(round, options);
  return { items, options, previousRound: [], round, nextRound, index: 0, moveCount: 0 };
}

export function restartPlaylist<Item>(playlist: Playlist<Item>): Playlist<Item> {
  return { ...createPlaylist(playlist.items, playlist.options), moveCount: playlist.moveCount + 1 };
}

/** Returns the slide `offset` positions after the current one, or undefined past either end. */
export function getSlide<Item>(playlist: Playlist<Item>, offset: number): Item | undefined {
  const { previousRound, round, nextRound } = playlist;
  const index = playlist.index + offset;
  if (index < 0) return previousRound[previousRound.length + index];
  return round[index] ?? nextRound[index - round.length];
}

/** Ignores an `offset` past either end. */
export function movePlaylist<Item>(playlist: Playlist<Item>, offset: number): Playlist<Item> {
  if (!getSlide(playlist, offset)) return playlist;
  const { previousRound, round, nextRound, options } = playlist;
  const index = playlist.index + offset;
  const moved = { ...playlist, index, moveCount: playlist.moveCount + 1 };
  if (index < 0) {
    return {
      ...moved,
      previousRound: [],
      round: previousRound,
      nextRound: round,
      index: index + previousRound.length,
    };
  }
  if (index >= round.length) {
    return {
      ...moved,
      previousRound: round,
      round: nextRound,
      nextRound: createNextRound(nextRound, options),
      index: index - round.length,
    };
  }
  return moved;
}

/** Returns `items` in the order of `round`, followed by those that `round` lacks, shuffled. */
function keepShuffledOrder<Item extends Identified>(
  round: readonly Item[],
  items: readonly Item[],
): Item[] {
  const remainingItems = new Map(items.map((item) => [item.id, item]));
  const keptItems = round.flatMap(({ id }) => remainingItems.get(id) ?? []);
  for (const { id } of keptItems) remainingItems.delete(id);
  return keptItems.concat(shuffleItems([...remainingItems.values()]));
}

/** Applies `items`, a new version of the list, and keeps the current slide if it is still there. */
export function updatePlaylist<Item extends Identified>(
  playlist: Playlist<Item>,
  items: readonly Item[],
): Playlist<Item> {
  const { options } = playlist;
  const round = options.shuffle ? keepShuffledOrder(playlist.round, items) : items;
  const { index } = updateCursor({ items: playlist.round, index: playlist.index }, round);
  const nextRound = createNextRound(round, options);
  return { ...playlist, items, previousRound: [], round, nextRound, index };
}
