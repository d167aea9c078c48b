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

interface MovieHeader {
  creationTime: number | null;
  /** Seconds, after any trim by an edit list. A fragmented file has 0. */
  duration: number;
}

/** Reads the "mvhd" box, which phones date and time videos by and mediabunny omits. */
export function readMovieHeader(filePath: string): MovieHeader | null {
  const descriptor = fs.openSync(filePath, "r");
  try {
    const movie = findBox(descriptor, { start: 0, end: fs.fstatSync(descriptor).size }, "moov");
    const header = movie && findBox(descriptor, movie, "mvhd");
    if (!header) return null;
    const fields = readBytes(descriptor, header.start, 32);
    const isLarge = fields[0] === 1;
    const seconds = isLarge ? Number(fields.readBigUInt64BE(4)) : fields.readUInt32BE(4);
    const ticksPerSecond = fields.readUInt32BE(isLarge ? 20 : 12);
    const tickCount = isLarge ? Number(fields.readBigUInt64BE(24)) : fields.readUInt32BE(16);
    const creationTime = QUICKTIME_EPOCH_MS + seconds * 1000;
    return {
      creationTime: creationTime > 0 ? creationTime : null,
      duration: tickCount / ticksPerSecond,
    };
  } finally {
    fs.closeSync(descriptor);
  }
}
