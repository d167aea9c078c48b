import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../kit/controls/Button";
import { ListRow } from "../../kit/controls/ListRow";
import { SegmentedControl } from "../../kit/controls/SegmentedControl";
import { Slider } from "../../kit/controls/Slider";
import { SwitchRow } from "../../kit/controls/SwitchRow";
import { Text } from "../../kit/controls/Text";
import { Thumbnail } from "../../kit/grid/Thumbnail";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { useAssetList } from "../../kit/hooks/use-asset-list";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import type { ScreenProps } from "../../kit/routes";
import { radius, size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import { formatCount } from "../../lib/format/quantities";
import { SLIDESHOW_INTERVAL_SEC } from "../../lib/settings/settings";

const PREVIEW_COUNT = 3;
/** In a shorter window, the preview would push the options out of view. */
const MIN_PREVIEW_WINDOW_HEIGHT = 600;
const PREVIEW_ASPECT_RATIO = 2.4;
const TRANSITION_OPTIONS = [
  { value: "fade", label: "Fade" },
  { value: "slide", label: "Slide" },
  { value: "zoom", label: "Zoom" },
] as const;

/** Each change is stored at once, for this slideshow and the next. */
function SlideshowOptions(): ReactNode {
  const styles = useStyles();
  const { store, updateSettings } = useServices().settings;
  const values = useStore(store);
  return (
    <>
      <ListRow
        title="Interval"
        description="Videos play to their end."
        trailing={<Text>{formatCount(values.slideshowIntervalSec, "second")}</Text>}
      />
      <Slider
        label="Interval"
        {...SLIDESHOW_INTERVAL_SEC}
        value={values.slideshowIntervalSec}
        onChange={(slideshowIntervalSec) => updateSettings({ slideshowIntervalSec })}
        style={styles.control}
      />
      <SwitchRow
        title="Shuffle"
        isOn={values.shuffle}
        onChange={(shuffle) => updateSettings({ shuffle })}
      />
      <SwitchRow
        title="Repeat"
        isOn={values.repeat}
        onChange={(repeat) => updateSettings({ repeat })}
      />
      <ListRow title="Transition" />
      <SegmentedControl
        label="Transition"
        options={TRANSITION_OPTIONS}
        value={values.transition}
        onChange={(transition) => updateSettings({ transition })}
        style={styles.control}
      />
    </>
  );
}

export function SlideshowSetupScreen({
  route,
  navigation,
}: ScreenProps<"SlideshowSetup">): ReactNode {
  const styles = useStyles();
  const assets = useAssetList(route.params.source);
  const thumbnailSource = useAssetThumbnailSource();
  const hasPreview = useWindowDimensions().height >= MIN_PREVIEW_WINDOW_HEIGHT;
  const header = <Header title="Slideshow" />;

  if (assets.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="play-outline"
          title="Nothing to play"
          message="These items are no longer here. Go back and choose others."
        />
      </Screen>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="filled"
        label={`Play ${formatCount(assets.length)}`}
        onPress={() => navigation.replace("Slideshow", route.params)}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {hasPreview && (
          <View style={styles.previewPadding}>
            <View style={styles.preview}>
              {assets.slice(0, PREVIEW_COUNT).map((asset) => (
                <View key={asset.id} style={styles.previewCell}>
                  <Thumbnail item={asset} source={thumbnailSource} />
                </View>
              ))}
            </View>
          </View>
        )}
        <SlideshowOptions />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Yoga shrinks a stretched view that has both an aspect ratio and a margin.
  previewPadding: { paddingHorizontal: space.page, paddingVertical: space.sm },
  preview: {
    flexDirection: "row",
    gap: space.xs / 2,
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: radius.container,
  },
  previewCell: { flex: 1, backgroundColor: palette.placeholder },
  control: { marginHorizontal: space.page },
  footer: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.maxContentWidth,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
  },
}));
