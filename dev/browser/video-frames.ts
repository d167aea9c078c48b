const JPEG_QUALITY = 0.85;
/** Seeking forces a decode. At "loadeddata" the frame may not be drawable yet. */
const FIRST_FRAME_SECONDS = 0.001;

/** Frames are drawn one at a time, since each video holds one of the browser's few connections. */
let previousDraw: Promise<unknown> = Promise.resolve();

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve());
    video.addEventListener("error", () => reject(new Error(`Cannot decode video ${video.src}`)));
  });
}

async function decodeFirstFrame(uri: string, maxSize: number): Promise<Blob> {
  const video = Object.assign(document.createElement("video"), { muted: true, src: uri });
  try {
    await waitForEvent(video, "loadedmetadata");
    // For a video codec that it lacks, Chromium loads the audio track and reports no error.
    if (video.videoWidth === 0) throw new Error(`The browser lacks the video codec of ${uri}`);
    video.currentTime = FIRST_FRAME_SECONDS;
    await waitForEvent(video, "seeked");

    const scale = Math.min(1, maxSize / Math.max(video.videoWidth, video.videoHeight));
    const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
    canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}

/** Resolves to a JPEG with both sides at most `maxSize`. Rejects for an undecodable video. */
export function drawFirstFrame(uri: string, maxSize = Infinity): Promise<Blob> {
  const frame = previousDraw.then(() => decodeFirstFrame(uri, maxSize));
  previousDraw = Promise.allSettled([frame]);
  return frame;
}
