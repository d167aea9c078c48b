import { readInteger } from "../../metadata/text-reader";
import type { Detector, Patch } from "./finding";

/** The Photoshop resource type, the id of the IPTC resource, and an empty name. */
const SIGNATURE = "8BIM\x04\x04\0\0";
const SIZE_BYTES = 4;
const MAX_RESOURCE_BYTES = 65_536;
const DATASET_MARKER = "\x1C";
const DATASET_HEADER_BYTES = 5;
/** Record 2: location code and name, city, sublocation, state, country code and name. */
const PLACE_DATASET_IDS = new Set([0x021a, 0x021b, 0x025a, 0x025c, 0x025f, 0x0264, 0x0265]);

/** IPTC has no coordinates, but photo editors store the place names that they derive from them. */
export const iptcDetector: Detector = {
  signatures: [SIGNATURE],
  async inspectBlock(reader, offset) {
    const start = offset + SIGNATURE.length + SIZE_BYTES;
    const resource = await reader.readText(start, MAX_RESOURCE_BYTES);
    const patches: Patch[] = [];
    let index = 0;
    while (resource[index] === DATASET_MARKER) {
      const valueIndex = index + DATASET_HEADER_BYTES;
      const valueBytes = readInteger(resource, index + 3, 2);
      if (PLACE_DATASET_IDS.has(readInteger(resource, index + 1, 2))) {
        patches.push({ offset: start + valueIndex, text: " ".repeat(valueBytes) });
      }
      index = valueIndex + valueBytes;
    }
    return { hasCoordinates: false, patches };
  },
};
