import { CodedError } from "../../../device/errors";
import { groupBy } from "../../arrays";
import type { MediaItem } from "../../grid/media-item";
import type { VaultDetails, VaultEntry, VaultFileRef, VaultListing } from "../storage/vault-entry";

const SHORT_ID_LENGTH = 8;

/** A tile of the vault grid. */
export interface VaultItem extends MediaItem {
  /** The item's own entry, then its Live Photo clip. Empty when its details cannot be read. */
  entries: readonly VaultEntry[];
  /** Every file that deleting the item deletes. */
  files: readonly VaultFileRef[];
}

/** Throws a damage error for an item whose details cannot be read. */
export function getMainEntry({ id, entries: [entry] }: VaultItem): VaultEntry {
  if (!entry) throw new CodedError("INVALID_VAULT_FILE", `File ${id} has no readable details.`);
  return entry;
}

/** Includes a Live Photo's clip. */
export function getItemBytes({ entries }: VaultItem): number {
  return entries.reduce((total, { details }) => total + details.sizeBytes, 0);
}

function createItem(entry: VaultEntry, clip: VaultEntry | undefined): VaultItem {
  const { details } = entry;
  const entries = clip ? [entry, clip] : [entry];
  return {
    id: entry.id,
    filename: details.originalName,
    mediaType: details.mediaType,
    width: details.width ?? 0,
    height: details.height ?? 0,
    creationTime: details.createdAt,
    duration: details.duration ?? 0,
    entries,
    files: entries,
  };
}

function createUnreadableItem(file: VaultFileRef, creationTime: number): VaultItem {
  return {
    id: file.id,
    filename: `Unreadable file ${file.id.slice(0, SHORT_ID_LENGTH)}`,
    mediaType: "photo",
    width: 0,
    height: 0,
    creationTime,
    duration: 0,
    entries: [],
    files: [file],
  };
}

/**
 * Assigns each clip to at most one still. Identical stills share a hash, so a clip goes first to the
 * still that was hidden at the same time.
 */
function matchClips(entries: readonly VaultEntry[]): Map<string, VaultEntry> {
  const clipsByStillHash = groupBy(
    entries.filter(({ details }) => details.partOf),
    ({ details }) => details.partOf,
  );
  const stills = entries.filter(
    ({ details }) => !details.partOf && clipsByStillHash.has(details.sha256),
  );
  const clipByStillId = new Map<string, VaultEntry>();

  function assignClips(isMatch: (still: VaultDetails, clip: VaultDetails) => boolean): void {
    for (const { id, details } of stills.filter((still) => !clipByStillId.has(still.id))) {
      const clips = clipsByStillHash.get(details.sha256) ?? [];
      const clip = clips.find((candidate) => isMatch(details, candidate.details));
      if (!clip) continue;
      clips.splice(clips.indexOf(clip), 1);
      clipByStillId.set(id, clip);
    }
  }

  assignClips((still, clip) => still.addedAt === clip.addedAt);
  assignClips(() => true);
  return clipByStillId;
}

/**
 * Returns the tiles for `listing`, newest first. A clip without its still is a tile of its own.
 * Unreadable files have no date and come first. An unchanged item of `previousItems` is reused, so
 * that a refresh does not make the viewer decrypt it again.
 */
export function buildVaultItems(
  { entries, unreadableFiles }: VaultListing,
  previousItems: readonly VaultItem[],
  now: number,
): VaultItem[] {
  const clipByStillId = matchClips(entries);
  const matchedClips = new Set(clipByStillId.values());
  const previousByEntry = new Map(previousItems.map((item) => [item.entries[0], item]));
  const newestTime = Math.max(now, entries[0]?.details.createdAt ?? now);
  const items = unreadableFiles.map((file) => createUnreadableItem(file, newestTime));
  for (const entry of entries) {
    if (matchedClips.has(entry)) continue;
    const clip = clipByStillId.get(entry.id);
    const previous = previousByEntry.get(entry);
    items.push(previous && previous.entries[1] === clip ? previous : createItem(entry, clip));
  }
  return items;
}
