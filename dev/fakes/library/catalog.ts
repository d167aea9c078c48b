import path from "node:path";

import type { AssetPageRequest } from "../../../src/device/media";
import type { OperatingSystem } from "../../../src/device/system";
import type { Disk } from "../world/disk";
import { readJsonFile, writeJsonFile } from "../world/json-file";
import { LIBRARY_URI } from "../world/uris";
import { type AssetRecord, formatAssetId } from "./asset-record";

type AssetOrder = AssetPageRequest["order"];

interface CatalogFile {
  /** When the state directory was first used. Padding assets are dated back from it. */
  creationTime: number;
  nextRowNumber: number;
  /** Keeps the ids of the photos directory's files stable across restarts. */
  idsByFileUri: Record<string, string>;
  /** Created and edited assets. All other assets are derived again at each start. */
  storedRecords: AssetRecord[];
  deletedIds: string[];
}

/** The operating system's media database. */
export class Catalog {
  private readonly filePath: string;
  private readonly file: CatalogFile;
  private readonly recordsById = new Map<string, AssetRecord>();
  private sortedRecords: Partial<Record<AssetOrder, AssetRecord[]>> = {};

  constructor(
    private readonly os: OperatingSystem,
    private readonly disk: Disk,
    private readonly onChange: () => void,
  ) {
    this.filePath = path.join(disk.libraryDirectory, "catalog.json");
    this.file = readJsonFile<CatalogFile>(this.filePath, {
      creationTime: Date.now(),
      nextRowNumber: 1001,
      idsByFileUri: {},
      storedRecords: [],
      deletedIds: [],
    });
  }

  get creationTime(): number {
    return this.file.creationTime;
  }

  get nextRowNumber(): number {
    return this.file.nextRowNumber;
  }

  /** Fills the catalog with `derivedRecords`, then applies the stored changes over them. */
  loadRecords(derivedRecords: readonly AssetRecord[]): void {
    for (const record of [...derivedRecords, ...this.file.storedRecords]) {
      this.recordsById.set(record.id, record);
    }
    for (const id of this.file.deletedIds) this.recordsById.delete(id);
    this.saveChanges();
  }

  allocateId(): string {
    return formatAssetId(this.os, this.file.nextRowNumber++);
  }

  getIdForFile(fileUri: string): string {
    return (this.file.idsByFileUri[fileUri] ??= this.allocateId());
  }

  findRecord(assetId: string): AssetRecord | undefined {
    return this.recordsById.get(assetId);
  }

  getRecord(assetId: string): AssetRecord {
    const record = this.findRecord(assetId);
    if (!record) throw new Error(`No asset has id ${assetId}`);
    return record;
  }

  /** Descending. Android sorts assets without a capture time last. */
  listRecords(order: AssetOrder): readonly AssetRecord[] {
    const getSortTime = (record: AssetRecord): number =>
      record.captureTime ?? (this.os === "android" ? 0 : record.modificationTime);
    return (this.sortedRecords[order] ??=
      order === "insertion"
        ? [...this.recordsById.values()].reverse()
        : this.listRecords("insertion").toSorted((a, b) => getSortTime(b) - getSortTime(a)));
  }

  insertRecords(records: readonly AssetRecord[]): void {
    for (const record of records) {
      this.recordsById.set(record.id, record);
      this.file.storedRecords.push(record);
    }
    this.saveChanges();
    this.onChange();
  }

  /** Android sends no change event for an update. */
  updateRecord(record: AssetRecord): void {
    const previousRecord = this.getRecord(record.id);
    if (previousRecord.fileUri !== record.fileUri) this.deleteOwnedFile(previousRecord);
    this.recordsById.set(record.id, record);
    this.file.storedRecords.push(record);
    this.saveChanges();
    if (this.os === "ios") this.onChange();
  }

  deleteRecords(assetIds: readonly string[]): void {
    const deletedIds = new Set(assetIds.filter((id) => this.recordsById.has(id)));
    if (deletedIds.size === 0) return;
    for (const id of deletedIds) {
      this.deleteOwnedFile(this.getRecord(id));
      this.recordsById.delete(id);
      this.file.deletedIds.push(id);
    }
    this.file.storedRecords = this.file.storedRecords.filter(({ id }) => !deletedIds.has(id));
    this.saveChanges();
    this.onChange();
  }

  /** Keeps files of the photos directory, and files that several assets share. */
  private deleteOwnedFile({ fileUri }: AssetRecord): void {
    if (!fileUri.startsWith(LIBRARY_URI)) return;
    const { filePath, paddingBytes } = this.disk.resolveUri(fileUri);
    if (paddingBytes === 0) this.disk.deleteEntry(filePath);
  }

  private saveChanges(): void {
    this.sortedRecords = {};
    writeJsonFile(this.filePath, this.file);
  }
}
