import * as z from "zod";

/** Returns the schema of a map with string keys, stored as an array of `[key, value]` pairs. */
export function createMapSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<ReadonlyMap<string, Value>> {
  return z
    .array(z.tuple([z.string(), valueSchema]))
    .transform((entries) => new Map(entries as [string, Value][]));
}

/** Returns a copy of `map` without `keys`, or `map` itself when it has none of them. */
export function omitKeys<Value>(
  map: ReadonlyMap<string, Value>,
  keys: readonly string[],
): ReadonlyMap<string, Value> {
  if (!keys.some((key) => map.has(key))) return map;
  const copy = new Map(map);
  for (const key of keys) copy.delete(key);
  return copy;
}

/** Returns a copy of `map` in which each of `keys` that was missing has `value`. */
export function addMissingKeys<Value>(
  map: ReadonlyMap<string, Value>,
  keys: readonly string[],
  value: Value,
): ReadonlyMap<string, Value> {
  const copy = new Map(map);
  for (const key of keys) if (!copy.has(key)) copy.set(key, value);
  return copy;
}
