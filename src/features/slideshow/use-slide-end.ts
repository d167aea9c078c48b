import { useEffect, useState } from "react";

import type { VideoPlayback } from "../../kit/viewer/use-video-playback";

const MS_PER_SECOND = 1000;

interface SlideOptions {
  /** Identifies one showing of one item. */
  slideKey: string;
  /** Undefined for a photo. */
  playback: VideoPlayback | undefined;
  intervalSeconds: number;
  isPaused: boolean;
}

/**
 * Runs the current slide and returns whether it has ended. A video ends when it has played, and a
 * photo or an unplayable video after `intervalSeconds`.
 */
export function useSlideEnd({
  slideKey,
  playback,
  intervalSeconds,
  isPaused,
}: SlideOptions): boolean {
  const [endedSlideKey, setEndedSlideKey] = useState<string>();
  const hasEnded = endedSlideKey === slideKey;
  const isRunning = !isPaused && !hasEnded;
  const isTimed = !playback || playback.errorMessage !== undefined;
  const player = playback?.player;

  useEffect(() => {
    if (!isTimed || !isRunning) return undefined;
    const timer = setTimeout(() => setEndedSlideKey(slideKey), intervalSeconds * MS_PER_SECOND);
    return () => clearTimeout(timer);
  }, [isTimed, isRunning, slideKey, intervalSeconds]);

  useEffect(() => {
    if (!player) return undefined;
    // A single repeated video keeps its player from one slide to the next.
    if (player.currentTime > 0) player.seekBy(-player.currentTime);
    const subscription = player.addListener("playToEnd", () => setEndedSlideKey(slideKey));
    return () => subscription.remove();
  }, [player, slideKey]);

  useEffect(() => {
    if (isRunning) player?.play();
    else player?.pause();
  }, [player, isRunning]);

  return hasEnded;
}
