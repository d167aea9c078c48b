import type { TextReader } from "../../metadata/text-reader";

const HEAD_BYTES = 128 * 1024;
const JPEG_SIGNATURE = "\xFF\xD8\xFF";
/** A HEIF or AVIF header up to the end of its image properties, which "ipma" follows. */
const HEIF_PROPERTIES_PATTERN = /^.{4}ftyp.*?ipco(.*)ipma/s;
const ALPHA_PLANE_PATTERN = /auxiliary:alpha|auxid:1/;

/** False only when the file's header proves that every pixel is opaque. */
export async function mayHaveTransparency(reader: TextReader): Promise<boolean> {
  const head = await reader.readText(0, HEAD_BYTES);
  if (head.startsWith(JPEG_SIGNATURE)) return false;
  const heifProperties = HEIF_PROPERTIES_PATTERN.exec(head)?.[1];
  return heifProperties === undefined || ALPHA_PLANE_PATTERN.test(heifProperties);
}
