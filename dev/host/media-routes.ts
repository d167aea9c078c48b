import fs from "node:fs";
import type { IncomingMessage, ServerResponse } from "node:http";
import { pipeline } from "node:stream/promises";

import { getVisibleRecord } from "../fakes/library/access";
import { getMediaType } from "../fakes/library/metadata";
import { convertToJpeg, needsConversion } from "../fakes/pictures/open-image";
import { renderFullImage, renderThumbnail } from "../fakes/thumbnails";
import { parseAssetId, THUMBNAILS_URI } from "../fakes/world/uris";
import type { World } from "../fakes/world/world";

/** Browsers detect the format of an image or video from its bytes, whatever the subtype says. */
const IMAGE_HEADERS = { "Content-Type": "image/jpeg" };
const VIDEO_HEADERS = { "Content-Type": "video/mp4", "Accept-Ranges": "bytes" };
const CACHEABLE_IMAGE_HEADERS = { ...IMAGE_HEADERS, "Cache-Control": "private, max-age=600" };

/** Serves by path because sirv, which serves by URL, cannot address a name with "#" or "?". */
async function sendVideo(
  request: IncomingMessage,
  response: ServerResponse,
  filePath: string,
): Promise<void> {
  const { size } = fs.statSync(filePath);
  const range = /^bytes=(\d+)-(\d+)?$/.exec(request.headers.range ?? "");
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] ?? Infinity), size - 1);
  const stream = fs.createReadStream(filePath, { start, end });
  if (range) response.setHeader("Content-Range", `bytes ${start}-${end}/${size}`);
  response.writeHead(range ? 206 : 200, { ...VIDEO_HEADERS, "Content-Length": end - start + 1 });
  await pipeline(stream, response);
}

async function sendMedia(
  world: World,
  request: IncomingMessage,
  response: ServerResponse,
  uri: string,
): Promise<void> {
  const assetId = parseAssetId(uri);
  if (assetId === null) {
    const { filePath } = world.disk.resolveUri(uri);
    if (getMediaType(filePath) !== "photo") return sendVideo(request, response, filePath);
    const bytes = fs.readFileSync(filePath);
    const image = needsConversion(bytes) ? await convertToJpeg(bytes) : bytes;
    response.writeHead(200, IMAGE_HEADERS).end(image);
    return;
  }

  // The system's photo picker shows the thumbnails of assets that the app is not granted.
  const isThumbnail = uri.startsWith(THUMBNAILS_URI);
  const record = isThumbnail ? world.catalog.getRecord(assetId) : getVisibleRecord(world, assetId);
  if (record.mediaType === "video") {
    return sendVideo(request, response, world.disk.resolveUri(record.fileUri).filePath);
  }
  // Rendering the thumbnail also rejects a truncated file, which a browser would draw in part.
  const thumbnail = await renderThumbnail(world, record);
  const image = isThumbnail ? thumbnail : await renderFullImage(world, record);
  response.writeHead(200, CACHEABLE_IMAGE_HEADERS).end(image);
}

/**
 * Serves the fakes' URIs. A missing or unreadable file gets an empty body with status 200: the image
 * or video element reports the failure to the app, and the browser logs no network error.
 */
export async function serveMedia(
  world: World,
  request: IncomingMessage,
  response: ServerResponse,
  uri: string,
): Promise<void> {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("Cross-Origin-Resource-Policy", "same-origin");
  try {
    await sendMedia(world, request, response, uri);
  } catch {
    response.end();
  }
}
