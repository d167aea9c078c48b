import type { ReactNode } from "react";

import { Button } from "../kit/controls/Button";
import { IconButton } from "../kit/controls/IconButton";
import { useAssetList } from "../kit/hooks/use-asset-list";
import { useAppNavigation } from "../kit/routes";
import type { AssetListSource } from "../lib/library/asset-lists";

const LABEL = "Play slideshow";

interface PlaySlideshowButtonProps {
  /** Must keep its identity between renders. */
  source: AssetListSource;
  /** "icon" is for a header. */
  variant?: "icon" | "text";
}

/** Opens the slideshow's setup for `source`. Renders nothing while the list is empty. */
export function PlaySlideshowButton({
  source,
  variant = "icon",
}: PlaySlideshowButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const assets = useAssetList(source);

  function openSetup(): void {
    navigation.navigate("SlideshowSetup", { source });
  }

  if (assets.length === 0) return null;
  if (variant === "text") return <Button variant="bare" label={LABEL} onPress={openSetup} />;
  return <IconButton label={LABEL} icon="play-outline" onPress={openSetup} />;
}
