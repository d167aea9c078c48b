import {
  BOX_SIZE_BYTES,
  ITEM_HEADER_BYTES,
  KEYS_HEADER_BYTES,
  listBoxes,
  readBox,
} from "../../metadata/boxes";
import type { Box } from "../../metadata/boxes";
import { readInteger } from "../../metadata/text-reader";
import type { TextReader } from "../../metadata/text-reader";
import { createZeroPatch, NO_FINDING, UNPATCHABLE_FINDING } from "./finding";
import type { Detector, Patch } from "./finding";

const MAX_LOCATION_BOX_BYTES = 1024;
const ISO_6709_PATTERN = /[+-]\d+(?:\.\d+)?[+-]\d+/;

function readBoxText(reader: TextReader, box: Box): Promise<string> {
  return reader.readText(box.start, Math.min(box.end - box.start, MAX_LOCATION_BOX_BYTES));
}

/** Android and older iPhones write "©xyz", and FFmpeg writes "loci". Both become "free" boxes. */
export const userDataDetector: Detector = {
  signatures: ["\xA9xyz", "loci\0\0\0\0"],
  async inspectBlock(reader, offset) {
    const box = await readBox(reader, offset - BOX_SIZE_BYTES);
    if (!box || box.end - box.start > MAX_LOCATION_BOX_BYTES) return NO_FINDING;
    const position = ISO_6709_PATTERN.exec(await readBoxText(reader, box))?.[0] ?? "";
    return {
      hasCoordinates: box.type === "loci" || /[1-9]/.test(position),
      patches: [{ offset, text: "free".padEnd(box.end - offset, "\0") }],
    };
  },
};

/** iPhones name each value in a "keys" box, and store it under the key's number in an "ilst" box. */
export const metadataKeysDetector: Detector = {
  signatures: ["keys\0\0\0\0"],
  async inspectBlock(reader, offset) {
    const keysBox = await readBox(reader, offset - BOX_SIZE_BYTES);
    if (!keysBox) return NO_FINDING;
    const keys = await listBoxes(reader, keysBox.start + KEYS_HEADER_BYTES, keysBox.end);
    const locationKeyNumbers = new Set<number>();
    const patches: Patch[] = [];
    for (const [index, key] of keys.entries()) {
      const wordIndex = (await readBoxText(reader, key)).indexOf("location");
      if (wordIndex < 0) continue;
      locationKeyNumbers.add(index + 1);
      // An item list may not contain "free" boxes, so the key gets another name of equal length.
      patches.push({ offset: key.start + wordIndex, text: "redacted" });
    }
    if (locationKeyNumbers.size === 0) return NO_FINDING;

    const listBox = await readBox(reader, keysBox.end);
    if (listBox?.type !== "ilst") return UNPATCHABLE_FINDING;
    for (const item of await listBoxes(reader, listBox.payloadStart, listBox.end)) {
      if (!locationKeyNumbers.has(readInteger(item.type, 0, item.type.length))) continue;
      const valueStart = item.start + ITEM_HEADER_BYTES;
      patches.push(createZeroPatch(valueStart, item.end - valueStart));
    }
    return { hasCoordinates: true, patches };
  },
};

/** Matroska and WebM tags have uppercase names, such as "LOCATION" and "RECORDING_LOCATION". */
export const matroskaDetector: Detector = {
  signatures: ["LOCATION"],
  inspectBlock: async () => UNPATCHABLE_FINDING,
};
