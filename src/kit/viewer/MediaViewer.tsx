import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatDate, formatTime } from "../../lib/format/dates";
import type { MediaItem } from "../../lib/grid/media-item";
import type { Size } from "../../lib/viewer/geometry";
import type { Command } from "../controls/command";
import { useRecordViewedItem } from "../grid/viewed-item";
import { useServices } from "../hooks/use-services";
import { BackButton } from "../layout/Header";
import { Toolbar } from "../layout/Toolbar";
import type { MenuCommand } from "../overlays/MenuButton";
import { Filmstrip } from "./Filmstrip";
import { InfoSheet } from "./InfoSheet";
import { MediaPage } from "./MediaPage";
import { Pager } from "./Pager";
import type { PagerHandle } from "./Pager";
import { PullSurface } from "./PullSurface";
import { Stage } from "./Stage";
import { useVideoPlayback } from "./use-video-playback";
import type { ViewerPosition } from "./use-viewer-position";
import { VideoControls } from "./VideoControls";
import type { ViewerSource } from "./viewer-source";
import { TitlePill, ViewerBars } from "./ViewerBars";
import { ViewerMenu } from "./ViewerMenu";
import type { ZoomControl, ZoomHandle } from "./Zoomable";

/** On a phone in landscape, the filmstrip would cover too much of the picture. */
const MIN_FILMSTRIP_VIEWPORT_HEIGHT = 480;

interface MediaViewerProps<Item> {
  position: ViewerPosition<Item>;
  source: ViewerSource<Item>;
  /** The toolbar's commands for `position.item`. The viewer appends Info. */
  commands: readonly Command[];
  menuCommands?: readonly MenuCommand[];
}

function ViewerContent<Item extends MediaItem>({
  item,
  viewport,
  position,
  source,
  commands,
  menuCommands = [],
}: MediaViewerProps<Item> & { item: Item; viewport: Size }): ReactNode {
  const { system } = useServices().device;
  const insets = useSafeAreaInsets();
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const pullDistance = useSharedValue(0);
  const pagerRef = useRef<PagerHandle>(null);
  const zoomRef = useRef<ZoomHandle>(null);
  const playback = useVideoPlayback(item, source);
  const { player } = playback;
  const isPhoto = item.mediaType === "photo";
  useRecordViewedItem(item.id);

  useEffect(() => {
    // oxlint-disable-next-line react/immutability -- expo-video controls a player by assignment.
    if (player) player.muted = isMuted;
  }, [player, isMuted]);
  useEffect(() => {
    // A video can finish opening after the app has left the screen, where nothing pauses it.
    if (system.getAppState() === "active") player?.play();
  }, [player, system]);

  const infoCommand: Command = {
    label: "Info",
    icon: "information-circle-outline",
    onPress: () => setIsInfoOpen(true),
  };
  const hasFilmstrip = viewport.height >= MIN_FILMSTRIP_VIEWPORT_HEIGHT;
  const zoomControl: ZoomControl = {
    ref: zoomRef,
    isZoomed,
    onZoomedChange: setIsZoomed,
    onEdgeSwipe: (direction) => {
      if (direction === "left") pagerRef.current?.showNextPage();
      if (direction === "right") pagerRef.current?.showPreviousPage();
    },
  };

  function renderPage(offset: number): ReactNode {
    const pageItem = position.items[position.index + offset];
    return (
      pageItem && (
        <MediaPage
          key={pageItem.id}
          item={pageItem}
          source={source}
          viewport={viewport}
          isZoomable
          {...(offset === 0 && { playback, zoomControl })}
        />
      )
    );
  }

  const topBar = (
    <>
      <BackButton isFloating />
      <TitlePill title={formatDate(item.creationTime)} detail={formatTime(item.creationTime)} />
      <ViewerMenu
        commands={menuCommands}
        position={position}
        hasPagingCommands={!hasFilmstrip}
        isZoomed={isZoomed}
        onToggleZoom={() => zoomRef.current?.toggleZoom()}
        onHideBars={() => setAreBarsVisible(false)}
      />
    </>
  );
  const bottomBar = (
    <>
      {player && (
        <VideoControls
          player={player}
          listedDuration={item.duration}
          isMuted={isMuted}
          onMutedChange={setIsMuted}
        />
      )}
      {hasFilmstrip && (
        <Filmstrip
          position={position}
          source={source}
          width={viewport.width - insets.left - insets.right}
        />
      )}
      <Toolbar commands={[...commands, infoCommand]} />
    </>
  );

  return (
    <>
      <PullSurface
        viewportHeight={viewport.height}
        pullDistance={pullDistance}
        isPullEnabled={!isZoomed}
        onTap={() => setAreBarsVisible((isVisible) => !isVisible)}
        onDoubleTap={isPhoto ? (point) => zoomRef.current?.toggleZoom(point) : undefined}
        onPullUp={infoCommand.onPress}
      >
        <Pager
          ref={pagerRef}
          viewport={viewport}
          previousCount={position.index}
          nextCount={position.items.length - 1 - position.index}
          isSwipeEnabled={!isZoomed}
          renderPage={renderPage}
          onMove={position.moveBy}
        />
      </PullSurface>
      <ViewerBars
        isVisible={areBarsVisible}
        pullDistance={pullDistance}
        top={topBar}
        bottom={bottomBar}
      />
      {isInfoOpen && (
        <InfoSheet
          key={item.id}
          item={item}
          source={source}
          onDismiss={() => setIsInfoOpen(false)}
        />
      )}
    </>
  );
}

/** A whole screen that swipes through a list of items. It closes when the list is empty. */
export function MediaViewer<Item extends MediaItem>(props: MediaViewerProps<Item>): ReactNode {
  const { item } = props.position;
  return (
    <Stage
      isEmpty={!item}
      renderContent={(viewport) =>
        item && <ViewerContent {...props} item={item} viewport={viewport} />
      }
    />
  );
}
