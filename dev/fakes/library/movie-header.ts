import fs from "node:fs";

const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);

interface ByteRange {
  start: number;
  end: number;
}

function readBytes(descriptor: number, offset: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  fs.readSync(descriptor, bytes, 0, byteCount, offset);
  return bytes;
}

/** Returns the payload range of the first ISO BMFF box of `type` directly inside `parent`. */
function findBox(descriptor: number, parent: ByteRange, type: string): ByteRange | null {
  for (let offset = parent.start; offset < parent.end;) {
    const header = readBytes(descriptor, offset, 16);
    const hasLargeSize = header.readUInt32BE(0) === 1;
    const size = hasLargeSize ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    if (size === 0) return null;
    if (header.toString("latin1", 4, 8) === type) {
      return { start: offset + (hasLargeSize ? 16 : 8), end: offset + size };
    }
    offset += size;
  }
  return null;
}

/** Reads the "mvhd" creation time, which Android videos are dated by and mediabunny omits. */
export function readMovieCreationTime(filePath: string): number | null {
  const descriptor = fs.openSync(filePath, "r");
  try {
    const movie = findBox(descriptor, { start: 0, end: fs.fstatSync(descriptor).size }, "moov");
    const header = movie && findBox(descriptor, movie, "mvhd");
    if (!header) return null;
    const fields = readBytes(descriptor, header.start, 12);
    const seconds = fields[0] === 1 ? Number(fields.readBigUInt64BE(4)) : fields.readUInt32BE(4);
    const creationTime = QUICKTIME_EPOCH_MS + seconds * 1000;
    return creationTime > 0 ? creationTime : null;
  } finally {
    fs.closeSync(descriptor);
  }
}
