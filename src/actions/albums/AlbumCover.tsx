import type { ReactNode } from "react";
import { View } from "react-native";

import type { MediaRef } from "../../device/media";
import { Icon } from "../../kit/controls/Icon";
import { Thumbnail } from "../../kit/grid/Thumbnail";
import { useAssetThumbnailSource } from "../../kit/grid/thumbnail-source";
import { radius, size } from "../../kit/theme/metrics";
import { usePalette } from "../../kit/theme/theme";
import { createThemedStyles } from "../../kit/theme/themed-styles";

const CARD_ASPECT_RATIO = 1.35;

interface AlbumCoverProps {
  variant: "card" | "row";
  asset?: MediaRef;
  /** Shown when there is no `asset`. */
  icon?: "albums-outline" | "add-outline";
}

export function AlbumCover({
  variant,
  asset,
  icon = "albums-outline",
}: AlbumCoverProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const thumbnailSource = useAssetThumbnailSource();
  return (
    <View style={[styles.cover, styles[variant], !asset && styles.empty]}>
      {asset ? (
        <Thumbnail item={asset} source={thumbnailSource} />
      ) : (
        <Icon name={icon} color={palette.textSecondary} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cover: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.placeholder,
  },
  card: { aspectRatio: CARD_ASPECT_RATIO, borderRadius: radius.container },
  row: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.control },
  empty: {
    backgroundColor: palette.surfaceRaised,
    borderColor: palette.border,
    borderWidth: size.border,
  },
}));
