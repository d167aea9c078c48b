import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatDate, formatTime } from "../../lib/format/dates";
import type { MediaItem } from "../../lib/grid/media-item";
import { DOUBLE_TAP_SCALE } from "../../lib/viewer/geometry";
import type { Size } from "../../lib/viewer/geometry";
import type { Command } from "../controls/command";
import { BackButton } from "../layout/Header";
import { Toolbar } from "../layout/Toolbar";
import { MenuButton } from "../overlays/MenuButton";
import type { MenuCommand } from "../overlays/MenuButton";
import { useAppNavigation } from "../routes";
import { Filmstrip } from "./Filmstrip";
import { InfoSheet } from "./InfoSheet";
import { Pager } from "./Pager";
import { PhotoPage } from "./PhotoPage";
import { Stage } from "./Stage";
import { useVideoPlayback } from "./use-video-playback";
import type { ViewerPosition } from "./use-viewer-position";
import { animateZoom, useZoom } from "./use-zoom";
import { VideoControls } from "./VideoControls";
import { VideoPage } from "./VideoPage";
import type { ViewerSource } from "./viewer-source";
import { TitlePill, ViewerBars } from "./ViewerBars";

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
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const pullDistance = useSharedValue(0);
  const { zoomValues, isZoomed } = useZoom(item.id, viewport);
  const playback = useVideoPlayback(item, source);
  const { player } = playback;

  useEffect(() => {
    // oxlint-disable-next-line react/immutability -- expo-video controls a player by assignment.
    if (player) player.muted = isMuted;
  }, [player, isMuted]);
  useEffect(() => {
    player?.play();
  }, [player]);

  const infoCommand: Command = {
    label: "Info",
    icon: "information-circle-outline",
    onPress: () => setIsInfoOpen(true),
  };
  const zoomCommand: Command = {
    label: isZoomed ? "Zoom out" : "Zoom in",
    icon: isZoomed ? "contract-outline" : "expand-outline",
    onPress: () =>
      animateZoom(zoomValues, item.id, { scale: isZoomed ? 1 : DOUBLE_TAP_SCALE, x: 0, y: 0 }),
  };

  function renderItem(pageItem: Item): ReactNode {
    const isCurrent = pageItem === item;
    const pageProps = { item: pageItem, source, viewport };
    return pageItem.mediaType === "video" ? (
      <VideoPage {...pageProps} playback={isCurrent ? playback : undefined} />
    ) : (
      <PhotoPage {...pageProps} isZoomed={isCurrent && isZoomed} />
    );
  }

  const topBar = (
    <>
      <BackButton isFloating />
      <TitlePill title={formatDate(item.creationTime)} detail={formatTime(item.creationTime)} />
      <MenuButton isFloating commands={[...menuCommands, zoomCommand]} />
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
      <Filmstrip
        position={position}
        source={source}
        width={viewport.width - insets.left - insets.right}
      />
      <Toolbar commands={[...commands, infoCommand]} />
    </>
  );

  return (
    <>
      <Pager
        item={item}
        position={position}
        viewport={viewport}
        zoomValues={zoomValues}
        pullDistance={pullDistance}
        renderItem={renderItem}
        onTap={() => setAreBarsVisible((isVisible) => !isVisible)}
        onPullDown={() => navigation.goBack()}
        onPullUp={infoCommand.onPress}
      />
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
