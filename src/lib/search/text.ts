const NON_ASCII_PATTERN = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the emoji selector. */
const ACCENT_PATTERN = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|\uFE0F/g;
/** Letters that Unicode does not decompose, but that people type as plain ones. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
const CAMEL_CASE_PATTERN = /([a-z]{2})([A-Z])/g;
const ASCII_WORD_PATTERN = /[a-z]+|\d+|[#%&@$+]/g;
/** Other scripts may have no spaces, so each of their characters is a word. So is an emoji. */
const WORD_PATTERN = /[a-z]+|\d+|[#%&@$+\p{L}\p{M}\p{N}\p{So}]/gu;

/** Such a word occurs inside too many others: "cat" must not find "Vacation". */
const SHORT_WORD_PATTERN = /^[a-z]{1,3}$/;
const MAX_WHOLE_STEM_LENGTH = 4;
/** English plural endings, and the one singular ending that is not a prefix of its plural. */
const INFLECTIONS: readonly [RegExp, string][] = [
  [/^([a-z]{3,})s$/, "$1"],
  [/^([a-z]{2,}(?:[sxzo]|[cs]h))es$/, "$1"],
  [/^([a-z]{2,})ies$/, "$1y"],
  [/^([a-z]{2,})y$/, "$1ies"],
];

/** A name in the two forms that patterns are matched against. */
export interface SearchableText {
  /** Each word has a space on both sides: " new york 2019 ". */
  spaced: string;
  /** "newyork2019" */
  compact: string;
}

export interface TextPattern {
  form: keyof SearchableText;
  substring: string;
}

function splitCamelCase(text: string): string {
  return text.replace(CAMEL_CASE_PATTERN, "$1 $2").toLowerCase();
}

/** Returns the words and numbers of `text`, without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  // Nearly all filenames are ASCII, and Hermes calls into the platform for `normalize`.
  if (!NON_ASCII_PATTERN.test(text)) return splitCamelCase(text).match(ASCII_WORD_PATTERN) ?? [];
  const plainText = splitCamelCase(text.normalize("NFKD").replace(ACCENT_PATTERN, "")).replace(
    SPECIAL_LETTER_PATTERN,
    (letter) => PLAIN_LETTERS[letter] ?? letter,
  );
  return plainText.match(WORD_PATTERN) ?? [];
}

export function joinWords(words: readonly string[]): SearchableText {
  return { spaced: ` ${words.join(" ")} `, compact: words.join("") };
}

export function createWholeWordPattern(words: readonly string[]): TextPattern {
  return { form: "spaced", substring: joinWords(words).spaced };
}

/** A short stem must be a whole word, or "Paris" would find "Parish". */
function createInflectedPatterns(word: string): TextPattern[] {
  return INFLECTIONS.filter(([pattern]) => pattern.test(word)).map(([pattern, replacement]) => {
    const inflected = word.replace(pattern, replacement);
    return inflected.length <= MAX_WHOLE_STEM_LENGTH
      ? createWholeWordPattern([inflected])
      : { form: "compact", substring: inflected };
  });
}

/** Returns the alternative patterns that find typed `words` in a filename or an album name. */
export function createTextPatterns(words: readonly string[]): TextPattern[] {
  const { compact } = joinWords(words);
  const inflectedPatterns = createInflectedPatterns(compact);
  if (words.length === 1 && /^\d/.test(compact)) return [{ form: "spaced", substring: compact }];
  if (words.length === 1 && SHORT_WORD_PATTERN.test(compact)) {
    return [{ form: "spaced", substring: ` ${compact}` }, ...inflectedPatterns];
  }
  return [{ form: "compact", substring: compact }, ...inflectedPatterns];
}
