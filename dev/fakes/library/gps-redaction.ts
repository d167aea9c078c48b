const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** Bytes per value, by TIFF field type. Unlisted types take one byte. */
const VALUE_BYTES_BY_TYPE: Record<number, number> = { 3: 2, 4: 4, 5: 8, 9: 4, 10: 8 };

/**
 * Zeroes the EXIF GPS values in place and keeps the length, as Android does for an app without
 * ACCESS_MEDIA_LOCATION. Returns false when `fileBytes` has no GPS directory.
 */
export function zeroGpsValues(fileBytes: Buffer): boolean {
  const markerOffset = ["Exif\0\0II", "Exif\0\0MM"]
    .map((marker) => fileBytes.indexOf(marker))
    .find((offset) => offset >= 0);
  if (markerOffset === undefined) return false;

  const tiff = fileBytes.subarray(markerOffset + "Exif\0\0".length);
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString("latin1", 0, 2) === "II";
  const readShort = (offset: number): number => view.getUint16(offset, isLittleEndian);
  const readLong = (offset: number): number => view.getUint32(offset, isLittleEndian);
  const listEntryOffsets = (directoryOffset: number): number[] =>
    Array.from(
      { length: readShort(directoryOffset) },
      (_, index) => directoryOffset + 2 + index * ENTRY_BYTES,
    );

  const pointerOffset = listEntryOffsets(readLong(4)).find(
    (entryOffset) => readShort(entryOffset) === GPS_DIRECTORY_TAG,
  );
  if (pointerOffset === undefined) return false;
  for (const entryOffset of listEntryOffsets(readLong(pointerOffset + 8))) {
    const valueBytes = VALUE_BYTES_BY_TYPE[readShort(entryOffset + 2)] ?? 1;
    const byteCount = valueBytes * readLong(entryOffset + 4);
    const start = byteCount > INLINE_VALUE_BYTES ? readLong(entryOffset + 8) : entryOffset + 8;
    tiff.subarray(start, start + byteCount).fill(0);
  }
  return true;
}
