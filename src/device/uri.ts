/**
 * Percent-encodes every character except letters, digits, ".", "_" and "-". Android derives no
 * MIME type from a URI containing the punctuation that `encodeURIComponent` leaves unescaped.
 */
export function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'()*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Returns the URI of the entry `name` (not encoded, one path segment) in `directoryUri`. */
export function joinUri(directoryUri: string, name: string): string {
  const separator = directoryUri.endsWith("/") ? "" : "/";
  return `${directoryUri}${separator}${encodePathSegment(name)}`;
}
