import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { hasErrorCode } from "../../src/device/errors";
import type { ItemMeta } from "../../src/lib/backup/format/item-meta";
import type { ContentStream } from "../../src/lib/backup/format/item-reader";
import { sanitizeFilename } from "../../src/lib/files/filenames";

const OWNER_ONLY_MODE = 0o600;

/** Creates an empty file, and returns false when `filePath` exists. */
function reserveFile(filePath: string): boolean {
  try {
    fs.writeFileSync(filePath, "", { flag: "wx" });
    return true;
  } catch (error) {
    if (hasErrorCode(error, "EEXIST")) return false;
    throw error;
  }
}

async function hasSameContent(filePath: string, meta: ItemMeta): Promise<boolean> {
  const stats = fs.lstatSync(filePath);
  if (!stats.isFile() || stats.size !== meta.sizeBytes) return false;
  const hash = createHash("sha256");
  for await (const chunk of fs.createReadStream(filePath)) hash.update(chunk);
  return hash.digest("hex") === meta.sha256;
}

/** Saves items under their own names. It never overwrites a file or keeps unverified bytes. */
export class OutputDirectory {
  private readonly directory: string;
  private readonly partialFilePath: string;
  /** The paths that hold an item of this backup. */
  private readonly itemPaths = new Set<string>();

  constructor(directory: string) {
    this.directory = directory;
    this.partialFilePath = path.join(directory, `.glassine-${randomUUID()}.part`);
  }

  /** Resolves to "skipped" when an earlier run saved the same content under the item's name. */
  async saveItem(meta: ItemMeta, streamContent: ContentStream): Promise<"restored" | "skipped"> {
    fs.mkdirSync(this.directory, { recursive: true });
    try {
      await this.writePartialFile(meta, streamContent);
      return await this.renamePartialFile(meta);
    } finally {
      this.deletePartialFile();
    }
  }

  deletePartialFile(): void {
    fs.rmSync(this.partialFilePath, { force: true });
  }

  private async writePartialFile(meta: ItemMeta, streamContent: ContentStream): Promise<void> {
    const file = await fs.promises.open(this.partialFilePath, "wx", OWNER_ONLY_MODE);
    try {
      await streamContent((chunk) => file.appendFile(chunk));
      await file.utimes(new Date(), new Date(meta.createdAt));
    } finally {
      await file.close();
    }
  }

  private async renamePartialFile(meta: ItemMeta): Promise<"restored" | "skipped"> {
    for (let copyNumber = 0; ; copyNumber++) {
      const suffix = copyNumber === 0 ? "" : ` (${copyNumber})`;
      const filePath = path.join(this.directory, sanitizeFilename(meta.originalName, suffix));
      if (this.itemPaths.has(filePath)) continue;
      const isReserved = reserveFile(filePath);
      if (isReserved) fs.renameSync(this.partialFilePath, filePath);
      if (isReserved || (await hasSameContent(filePath, meta))) {
        this.itemPaths.add(filePath);
        return isReserved ? "restored" : "skipped";
      }
    }
  }
}
