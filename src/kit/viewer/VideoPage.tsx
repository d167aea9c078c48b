import { VideoView } from "expo-video";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MediaItem } from "../../lib/grid/media-item";
import { fitSize } from "../../lib/viewer/geometry";
import type { Size } from "../../lib/viewer/geometry";
import { ProgressBar } from "../controls/ProgressBar";
import { Text } from "../controls/Text";
import { radius, space } from "../theme/metrics";
import { createThemedStyles } from "../theme/themed-styles";
import { ThumbnailLayer } from "./ImageLayer";
import { PageNotice } from "./PageNotice";
import type { VideoPlayback } from "./use-video-playback";
import type { ViewerSource } from "./viewer-source";

export interface VideoPageProps<Item> {
  item: Item;
  source: ViewerSource<Item>;
  viewport: Size;
  /** Given to the current page only. The others show their poster. */
  playback?: VideoPlayback;
}

/** The parent has the `viewport` size and centers the video. */
export function VideoPage<Item extends MediaItem>({
  item,
  source,
  viewport,
  playback,
}: VideoPageProps<Item>): ReactNode {
  const styles = useStyles();
  const [hasPosterFailed, setHasPosterFailed] = useState(false);
  if (playback?.errorMessage) {
    return <PageNotice item={item} source={source} message={playback.errorMessage} />;
  }

  const size = fitSize(item, viewport);
  return (
    <>
      <View accessible role="img" aria-label={item.filename} style={[styles.video, size]}>
        <ThumbnailLayer
          item={item}
          source={source}
          size={size}
          onError={() => setHasPosterFailed(true)}
        />
        {/* A player that lacks the codec plays the sound and reports no error. Any frame covers this. */}
        {playback?.player && hasPosterFailed && <PageNotice item={item} source={source} />}
        {playback?.player && (
          <View style={size}>
            <VideoView
              player={playback.player}
              contentFit="contain"
              nativeControls={false}
              allowsVideoFrameAnalysis={false}
              // Android's default surface ignores opacity and transforms.
              surfaceType="textureView"
              style={size}
            />
          </View>
        )}
      </View>
      {playback?.openingFraction !== undefined && (
        <View style={styles.progress}>
          <Text variant="note">Opening video</Text>
          <ProgressBar label="Opening video" fraction={playback.openingFraction} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  video: { pointerEvents: "box-only" },
  progress: {
    position: "absolute",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    backgroundColor: palette.surfaceOverlay,
    borderRadius: radius.control,
  },
}));
