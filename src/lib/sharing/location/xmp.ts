import { readInteger } from "../../metadata/text-reader";
import type { TextReader } from "../../metadata/text-reader";
import { createZeroPatch, NO_FINDING, UNPATCHABLE_FINDING } from "./finding";
import type { Detector } from "./finding";

const PACKET_END = "</rdf:RDF>";
/** A JPEG's packet fits the first size. Editing histories make others much longer. */
const PACKET_READ_SIZES = [65_536, 4_194_304];
const COORDINATE_PATTERN = /latitude|longitude|coordinates/i;

const PROPERTY_NAME = String.raw`(?!xmlns:)[\w-]+:(?:\w*(?:gps|latitude|longitude|altitude|location)\w*|city|state|country|countrycode)`;
const ATTRIBUTE = String.raw`\s${PROPERTY_NAME}\s*=\s*(?:"[^"]*"|'[^']*')`;
const EMPTY_ELEMENT = String.raw`<${PROPERTY_NAME}(?:\s[^>]*)?/>`;
const ELEMENT = String.raw`<(${PROPERTY_NAME})[\s>][\s\S]*?</\1\s*>`;
const PROPERTY_PATTERN = new RegExp(`${ATTRIBUTE}|${EMPTY_ELEMENT}|${ELEMENT}`, "gi");

async function readPacket(reader: TextReader, offset: number): Promise<string | null> {
  for (const byteCount of PACKET_READ_SIZES) {
    const text = await reader.readText(offset, byteCount);
    const endIndex = text.indexOf(PACKET_END);
    if (endIndex >= 0) return text.slice(0, endIndex);
  }
  return null;
}

/** Overwrites coordinates and place names with spaces. HDR and motion properties are kept. */
export const xmpDetector: Detector = {
  signatures: ["<rdf:RDF"],
  async inspectBlock(reader, offset) {
    const packet = await readPacket(reader, offset);
    if (packet === null) return UNPATCHABLE_FINDING;
    const properties = [...packet.matchAll(PROPERTY_PATTERN)];
    // UTF-8 has no 0xFF, so such a property spans JPEG segments, whose markers must be kept.
    if (properties.some(([text]) => text.includes("\xFF"))) return UNPATCHABLE_FINDING;
    return {
      hasCoordinates: properties.some(([text]) => COORDINATE_PATTERN.test(text)),
      patches: properties.map((match) => ({
        offset: offset + match.index,
        text: " ".repeat(match[0].length),
      })),
    };
  },
};

/** Extended XMP can embed a base64 copy of the photo with its own EXIF, so all of it is erased. */
export const extendedXmpDetector: Detector = {
  signatures: ["http://ns.adobe.com/xmp/extension/\0"],
  async inspectBlock(reader, offset) {
    const header = await reader.readText(Math.max(0, offset - 4), 4);
    if (!header.startsWith("\xFF\xE1")) return NO_FINDING;
    const payloadBytes = readInteger(header, 2, 2) - 2;
    return { hasCoordinates: false, patches: [createZeroPatch(offset, payloadBytes)] };
  },
};
