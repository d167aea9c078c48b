import { findDateRanges, getYearRange } from "./date-ranges";
import type { DateRange } from "./date-ranges";
import { matchKeywords } from "./keywords";
import type { AssetKind, Keyword } from "./keywords";
import { createTextPatterns, createWholeWordPattern, splitWords } from "./text";
import type { TextPattern } from "./text";

const YEAR_FIRST_PATTERN = /^(?:19|20)\d\d(?: \d\d?){0,2}$/;
const YEAR_LAST_PATTERN = /^\d\d? \d\d? \d{4}$/;
const MONTH_YEAR_PATTERN = /^\D+ \d{4}$/;
const DAY_PATTERN = /^\d\d?(?:st|nd|rd|th)?$/;
const SCREENSHOT_PATTERN = /^screenshots?$/;
/** Ignored beside other words, as in "videos from March". */
const STOP_WORDS = new Set(["and", "at", "from", "in", "of", "on", "the"]);

/** One typed word or phrase. An asset matches it by any of the three lists. */
export interface SearchTerm {
  /** Matched against filenames and album names. */
  patterns: TextPattern[];
  ranges: DateRange[];
  kinds: AssetKind[];
}

interface QueryContext {
  keywords: readonly Keyword[];
  /** The years in which a month name is looked up. */
  years: readonly number[];
}

/** The words between two spaces, such as ["img", "1", "jpg"] for "IMG_1.jpg". */
type Token = readonly string[];

function listMonthRanges(
  keywords: readonly Keyword[],
  years: readonly number[],
  day?: number,
): DateRange[] {
  const monthIndexes = new Set(keywords.flatMap(({ monthIndex }) => monthIndex ?? []));
  return [...monthIndexes].flatMap((monthIndex) =>
    years.flatMap((year) => findDateRanges(year, monthIndex, day)),
  );
}

/** Reads 2021, 2021-03, 2021-03-14 and march-2021, and 3/4/2021 in both orders. */
function parseDate(token: Token, keywords: readonly Keyword[]): DateRange[] {
  const text = token.join(" ");
  const [first = NaN, second, third] = token.map(Number);
  if (YEAR_FIRST_PATTERN.test(text)) {
    return second === undefined ? [getYearRange(first)] : findDateRanges(first, second - 1, third);
  }
  if (YEAR_LAST_PATTERN.test(text) && second !== undefined && third !== undefined) {
    return [
      ...findDateRanges(third, first - 1, second),
      ...findDateRanges(third, second - 1, first),
    ];
  }
  if (!MONTH_YEAR_PATTERN.test(text)) return [];
  return listMonthRanges(matchKeywords(keywords, token.slice(0, -1)), [Number(token.at(-1))]);
}

function parseTerm(token: Token, { keywords, years }: QueryContext): SearchTerm {
  // A photo in an album named "Screenshot ideas" is not a screenshot.
  if (SCREENSHOT_PATTERN.test(token.join(" "))) {
    return { patterns: [], ranges: [], kinds: ["screenshot"] };
  }
  // As a substring, "2021" would match the time of day in "IMG_20190101_202155".
  const dateRanges = parseDate(token, keywords);
  if (dateRanges.length > 0) {
    return { patterns: [createWholeWordPattern(token)], ranges: dateRanges, kinds: [] };
  }
  const matches = matchKeywords(keywords, token);
  return {
    patterns: createTextPatterns(token),
    ranges: [...listMonthRanges(matches, years), ...matches.flatMap(({ range }) => range ?? [])],
    kinds: matches.flatMap(({ kind }) => kind ?? []),
  };
}

function parseDayOfMonth(dayToken: Token, monthToken: Token, context: QueryContext): DateRange[] {
  if (!DAY_PATTERN.test(dayToken.join(""))) return [];
  const matches = matchKeywords(context.keywords, monthToken);
  return listMonthRanges(matches, context.years, Number(dayToken[0]));
}

/** Returns the terms of two tokens that mean one thing: "last year", "march 14", "14th march". */
function parsePhrase(first: Token, second: Token, context: QueryContext): SearchTerm[] | null {
  const words = [...first, ...second];
  if (matchKeywords(context.keywords, words).length > 0) return [parseTerm(words, context)];
  const ranges = [
    ...parseDayOfMonth(first, second, context),
    ...parseDayOfMonth(second, first, context),
  ];
  if (ranges.length === 0) return null;
  return [first, second].map((token) => ({
    patterns: createTextPatterns(token),
    ranges,
    kinds: [],
  }));
}

function splitTokens(text: string): Token[] {
  const tokens = text
    .split(/[\s,]+/)
    .map(splitWords)
    .filter((token) => token.length > 0);
  const significantTokens = tokens.filter((token) => !STOP_WORDS.has(token.join("")));
  return significantTokens.length > 0 ? significantTokens : tokens;
}

/** Converts typed text to the terms that an asset must all match. */
export function parseQuery(text: string, context: QueryContext): SearchTerm[] {
  const tokens = splitTokens(text);
  const terms: SearchTerm[] = [];
  for (let token = tokens.shift(); token; token = tokens.shift()) {
    const phraseTerms = tokens[0] && parsePhrase(token, tokens[0], context);
    if (phraseTerms) tokens.shift();
    terms.push(...(phraseTerms ?? [parseTerm(token, context)]));
  }
  return terms;
}
