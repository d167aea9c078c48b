import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import type { Command } from "../../kit/controls/command";
import { useKeepAwake } from "../../kit/hooks/use-keep-awake";
import { useServices } from "../../kit/hooks/use-services";
import { BackButton } from "../../kit/layout/Header";
import { Toolbar } from "../../kit/layout/Toolbar";
import { MediaPage } from "../../kit/viewer/MediaPage";
import { Pager } from "../../kit/viewer/Pager";
import type { PagerHandle } from "../../kit/viewer/Pager";
import { PullSurface } from "../../kit/viewer/PullSurface";
import { useVideoPlayback } from "../../kit/viewer/use-video-playback";
import { useAssetViewerSource } from "../../kit/viewer/viewer-source";
import { TitlePill, ViewerBars } from "../../kit/viewer/ViewerBars";
import { formatDate } from "../../lib/format/dates";
import { formatNumber } from "../../lib/format/quantities";
import { getSlide } from "../../lib/slideshow/playlist";
import type { Playlist } from "../../lib/slideshow/playlist";
import type { Size } from "../../lib/viewer/geometry";
import { PauseButton } from "./PauseButton";
import { ITEM_ANIMATIONS, TRANSITION_TIMING } from "./transitions";
import { useSlideEnd } from "./use-slide-end";

interface SlideshowPlayerProps {
  playlist: Playlist<MediaRef>;
  /** The current slide of `playlist`. */
  slide: MediaRef;
  viewport: Size;
  onMove: (offset: number) => void;
  onRestart: () => void;
}

export function SlideshowPlayer({
  playlist,
  slide,
  viewport,
  onMove,
  onRestart,
}: SlideshowPlayerProps): ReactNode {
  const { settings, device } = useServices();
  const { slideshowIntervalSec, transition } = useStore(settings.store);
  const source = useAssetViewerSource();
  const playback = useVideoPlayback(slide, source);
  const pagerRef = useRef<PagerHandle>(null);
  const pullDistance = useSharedValue(0);
  const [isPaused, setIsPaused] = useState(false);
  const [loadedItemId, setLoadedItemId] = useState<string>();

  const hasSlideEnded = useSlideEnd({
    slideKey: `${playlist.moveCount}:${slide.id}`,
    playback: slide.mediaType === "video" ? playback : undefined,
    intervalSeconds: slideshowIntervalSec,
    isPaused,
  });
  const nextSlide = getSlide(playlist, 1);
  const isNextReady =
    nextSlide && (nextSlide.mediaType === "video" || nextSlide.id === loadedItemId);
  const shouldAdvance = hasSlideEnded && isNextReady && !isPaused;
  const isFinished = hasSlideEnded && !nextSlide;
  const isPlaying = !isPaused && !isFinished;

  useKeepAwake(isPlaying);
  useEffect(() => {
    if (shouldAdvance) pagerRef.current?.showNextPage();
    // A new width remounts the pager, which drops a transition that has just started.
  }, [shouldAdvance, viewport.width]);
  useEffect(
    () =>
      device.system.addAppStateListener((state) => {
        if (state !== "active") setIsPaused(true);
      }),
    [device],
  );

  function startPlayback(): void {
    setIsPaused(false);
    if (isFinished) onRestart();
  }

  function renderPage(offset: number): ReactNode {
    const item = getSlide(playlist, offset);
    return (
      item && (
        <MediaPage
          key={item.id}
          item={item}
          source={source}
          viewport={viewport}
          playback={offset === 0 ? playback : undefined}
          onSettled={offset === 1 ? setLoadedItemId : undefined}
        />
      )
    );
  }

  const commands: Command[] = [
    {
      label: "Previous",
      icon: "play-skip-back-outline",
      isDisabled: !getSlide(playlist, -1),
      onPress: () => pagerRef.current?.showPreviousPage(),
    },
    { label: isFinished ? "Play again" : "Play", icon: "play-outline", onPress: startPlayback },
    {
      label: "Next",
      icon: "play-skip-forward-outline",
      isDisabled: !nextSlide,
      onPress: () => pagerRef.current?.showNextPage(),
    },
  ];
  const { previousRound, round, nextRound, index } = playlist;
  const topBar = (
    <>
      <BackButton isFloating />
      <TitlePill
        title={isFinished ? "Finished" : "Paused"}
        detail={`${formatNumber(index + 1)} of ${formatNumber(round.length)} · ${formatDate(slide.creationTime)}`}
      />
    </>
  );

  return (
    <>
      <PullSurface
        viewportHeight={viewport.height}
        pullDistance={pullDistance}
        onTap={isPlaying ? () => setIsPaused(true) : startPlayback}
      >
        <Pager
          ref={pagerRef}
          viewport={viewport}
          previousCount={previousRound.length + index}
          nextCount={round.length - 1 - index + nextRound.length}
          itemAnimation={ITEM_ANIMATIONS[transition]}
          timing={TRANSITION_TIMING}
          isSwipeEnabled={!isPlaying}
          renderPage={renderPage}
          onMove={onMove}
        />
      </PullSurface>
      {isPlaying && <PauseButton onPress={() => setIsPaused(true)} />}
      <ViewerBars
        isVisible={!isPlaying}
        pullDistance={pullDistance}
        top={topBar}
        bottom={<Toolbar commands={commands} />}
      />
    </>
  );
}
