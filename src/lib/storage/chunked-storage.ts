import type { KeyValueStorage } from "../../device/storage";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 KB. */
const MAX_CHUNK_LENGTH = 160_000;
const QUARANTINE_KEY_PATTERN = /^unreadable:[^:]+:([^#]+)/;
const POINTER_PATTERN = /^chunks:([ab]):(\d{1,4})$/;

/** Stored under the value's own key when the value is split over several keys. */
interface ChunkPointer {
  slot: string;
  chunkCount: number;
}

function parsePointer(text: string | null): ChunkPointer | null {
  const [, slot, chunkCount] = POINTER_PATTERN.exec(text ?? "") ?? [];
  return slot ? { slot, chunkCount: Number(chunkCount) } : null;
}

function getChunkKey(key: string, slot: string, index: number): string {
  return `${key}#${slot}${index}`;
}

function listChunkKeys(key: string, { slot, chunkCount }: ChunkPointer): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, slot, index));
}

/** Never splits a surrogate pair, because native storage replaces an unpaired surrogate. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Resolves to null when `key` is missing. A missing chunk yields text that is not valid JSON. */
export async function readText(storage: KeyValueStorage, key: string): Promise<string | null> {
  const head = await storage.getItem(key);
  const pointer = parsePointer(head);
  if (!pointer) return head;
  const chunks = await Promise.all(
    listChunkKeys(key, pointer).map((chunkKey) => storage.getItem(chunkKey)),
  );
  return chunks.includes(null) ? "" : chunks.join("");
}

/**
 * Replaces the value of `key` atomically. Long text goes to the unused slot of chunk keys, and the
 * final write of the pointer commits it.
 */
export async function writeText(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  const previousPointer = parsePointer(await storage.getItem(key));
  if (text.length <= MAX_CHUNK_LENGTH) {
    await storage.setItem(key, text);
  } else {
    const slot = previousPointer?.slot === "a" ? "b" : "a";
    const chunks = splitText(text);
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(getChunkKey(key, slot, index), chunk);
    }
    await storage.setItem(key, `chunks:${slot}:${chunks.length}`);
  }
  if (!previousPointer) return;
  for (const chunkKey of listChunkKeys(key, previousPointer)) await storage.removeItem(chunkKey);
}

/** Moves `key` and all of its chunks under the prefix `unreadable:<time>:`. */
export async function quarantineText(
  storage: KeyValueStorage,
  key: string,
  time: number,
): Promise<void> {
  const chunkKeys = (await storage.listKeys()).filter((stored) => stored.startsWith(`${key}#`));
  const keys = [key, ...chunkKeys];
  for (const storedKey of keys) {
    const value = await storage.getItem(storedKey);
    if (value !== null) await storage.setItem(`unreadable:${time}:${storedKey}`, value);
  }
  for (const storedKey of keys) await storage.removeItem(storedKey);
}

/** Replaces each quarantined value or chunk of `key` with the result of `redactText`. */
export async function redactQuarantinedText(
  storage: KeyValueStorage,
  key: string,
  redactText: (text: string) => string,
): Promise<void> {
  for (const storedKey of await storage.listKeys()) {
    if (QUARANTINE_KEY_PATTERN.exec(storedKey)?.[1] !== key) continue;
    await storage.setItem(storedKey, redactText((await storage.getItem(storedKey)) ?? ""));
  }
}
