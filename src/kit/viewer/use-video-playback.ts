import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer } from "expo-video";
import type { VideoPlayer, VideoPlayerStatus } from "expo-video";
import { useEffect, useMemo, useState } from "react";

import { describeLowStorage, LowStorageError } from "../../lib/files/free-space";
import type { MediaItem } from "../../lib/grid/media-item";
import { UNREADABLE_FILE_MESSAGE } from "./PageNotice";
import type { ViewerSource } from "./viewer-source";

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

interface OpeningState {
  uri?: string;
  /** From 0 to 1 while the source prepares the file, if it reports progress. */
  openingFraction?: number;
  errorMessage?: string;
}

export interface VideoPlayback extends Omit<OpeningState, "uri"> {
  /** Null for a photo, while the video is opening, and after a failure. */
  player: VideoPlayer | null;
}

/** Keeps `video` open until it changes or the component unmounts. */
function useOpenedVideo<Item>(video: Item | undefined, source: ViewerSource<Item>): OpeningState {
  // A video that is opened again must not reuse the URI that was released.
  const request = useMemo(() => video && { video, source }, [video, source]);
  const [result, setResult] = useState<{ request: typeof request; state: OpeningState }>();

  useEffect(() => {
    if (!request) return undefined;
    const controller = new AbortController();
    let reportedPercent: number | undefined;

    function publishState(state: OpeningState): void {
      if (!controller.signal.aborted) setResult({ request, state });
    }

    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== reportedPercent) publishState({ openingFraction: fraction });
      reportedPercent = percent;
    }

    function publishError(error: unknown): void {
      const isStorageLow = error instanceof LowStorageError;
      publishState({
        errorMessage: isStorageLow ? describeLowStorage(error) : UNREADABLE_FILE_MESSAGE,
      });
    }

    request.source
      .openVideo(request.video, { signal: controller.signal, onProgress })
      .then((uri) => publishState({ uri }), publishError);
    return () => controller.abort();
  }, [request]);

  return result && result.request === request ? result.state : {};
}

function usePlayerFailure(player: VideoPlayer): boolean {
  const [failedPlayer, setFailedPlayer] = useState<VideoPlayer>();
  useEffect(() => {
    function checkStatus({ status }: { status: VideoPlayerStatus }): void {
      if (status === "error") setFailedPlayer(player);
    }
    const subscription = player.addListener("statusChange", checkStatus);
    checkStatus(player);
    return () => subscription.remove();
  }, [player]);
  return failedPlayer === player;
}

/** Owns a screen's only video player. It holds `item` while that is a video and the screen has focus. */
export function useVideoPlayback<Item extends MediaItem>(
  item: Item | undefined,
  source: ViewerSource<Item>,
): VideoPlayback {
  const video = useIsFocused() && item?.mediaType === "video" ? item : undefined;
  const { uri, ...openingState } = useOpenedVideo(video, source);
  const player = useVideoPlayer(uri ?? null, (createdPlayer) => {
    // AirPlay would show a vault video on another screen.
    createdPlayer.allowsExternalPlayback = false;
    // The iOS default stops another app's music even for a muted video.
    createdPlayer.audioMixingMode = "auto";
    if (uri) createdPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const hasFailed = usePlayerFailure(player);
  if (hasFailed) return { player: null, errorMessage: UNREADABLE_FILE_MESSAGE };
  return { ...openingState, player: uri ? player : null };
}
