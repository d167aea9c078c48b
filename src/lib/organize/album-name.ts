import { findAlbumByName } from "./albums";
import type { NamedAlbum } from "./albums";

const MAX_CHARACTER_COUNT = 40;

/**
 * One character as the user perceives it: a flag, or a code point with its combining marks, skin
 * tone, tag characters and joined emoji. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{M}]/u;

type AlbumNameResult = { isValid: true; name: string } | { isValid: false; reason: string };

/** Trims and validates a typed name. `otherAlbums` excludes the album that is being renamed. */
export function parseAlbumName(text: string, otherAlbums: readonly NamedAlbum[]): AlbumNameResult {
  const name = text
    .normalize("NFC")
    .replace(/\p{Cc}+/gu, " ")
    .trim();
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) {
    return { isValid: false, reason: "Enter a name for the album." };
  }
  const characterCount = name.match(CHARACTER_PATTERN)?.length ?? 0;
  if (characterCount > MAX_CHARACTER_COUNT) {
    const reason = `Use ${MAX_CHARACTER_COUNT} characters or fewer. This name has ${characterCount}.`;
    return { isValid: false, reason };
  }
  if (findAlbumByName(otherAlbums, name)) {
    return { isValid: false, reason: "You already have an album with this name." };
  }
  return { isValid: true, name };
}
