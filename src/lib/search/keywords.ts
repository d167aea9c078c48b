import { listRelativePeriods } from "./date-ranges";
import type { DateRange } from "./date-ranges";
import { splitWords } from "./text";

export type AssetKind = "photo" | "video" | "screenshot" | "favorite";

/** A word or phrase with a meaning of its own. It has exactly one of the optional fields. */
export interface Keyword {
  /** In compact form, such as "lastyear". */
  name: string;
  kind?: AssetKind;
  monthIndex?: number;
  range?: DateRange;
}

/** The names are plurals, because a typed word matches as a prefix. */
const KIND_KEYWORDS: readonly Keyword[] = [
  { name: "photos", kind: "photo" },
  { name: "videos", kind: "video" },
  { name: "screenshots", kind: "screenshot" },
  { name: "favorites", kind: "favorite" },
  { name: "favourites", kind: "favorite" },
];

function toKeywordName(text: string): string {
  return splitWords(text).join("");
}

function listMonthNames(locale: string | undefined): string[] {
  const options = { month: "long", calendar: "gregory", timeZone: "UTC" } as const;
  const formatter = new Intl.DateTimeFormat(locale, options);
  return Array.from({ length: 12 }, (_, index) => formatter.format(Date.UTC(2001, index, 15)));
}

function listMonthKeywords(locale: string | undefined): Keyword[] {
  return listMonthNames(locale).map((name, monthIndex) => ({
    name: toKeywordName(name),
    monthIndex,
  }));
}

/** "March 2021". The phone's own format may add words, as in "marzo de 2021". */
export function formatMonthQuery(time: number): string {
  const date = new Date(time);
  return `${listMonthNames("en")[date.getMonth()]} ${date.getFullYear()}`;
}

/** Slow, because it creates date formatters. `locale` defaults to the phone's. */
export function listKeywords(now: number, locale?: string): Keyword[] {
  return [
    ...KIND_KEYWORDS,
    ...listMonthKeywords("en"),
    ...listMonthKeywords(locale),
    ...listRelativePeriods(now).map(({ name, range }) => ({ name: toKeywordName(name), range })),
  ];
}

/** Returns the keywords named by `words`, or else those that `words` could be the start of. */
export function matchKeywords(keywords: readonly Keyword[], words: readonly string[]): Keyword[] {
  const typedName = words.join("");
  // A number is not the start of a month name such as "10月".
  if (/^\d*$/.test(typedName)) return [];
  const exactMatches = keywords.filter(({ name }) => name === typedName);
  if (exactMatches.length > 0) return exactMatches;
  return keywords.filter(({ name }) => name.startsWith(typedName));
}
