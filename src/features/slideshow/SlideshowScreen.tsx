import { useCallback, useState } from "react";
import type { ReactNode } from "react";

import { useAssetList } from "../../kit/hooks/use-asset-list";
import { useServices } from "../../kit/hooks/use-services";
import type { ScreenProps } from "../../kit/routes";
import { Stage } from "../../kit/viewer/Stage";
import {
  createPlaylist,
  getSlide,
  movePlaylist,
  restartPlaylist,
  updatePlaylist,
} from "../../lib/slideshow/playlist";
import { SlideshowPlayer } from "./SlideshowPlayer";

export function SlideshowScreen({ route }: ScreenProps<"Slideshow">): ReactNode {
  const { settings } = useServices();
  const assets = useAssetList(route.params.source);
  const [playlist, setPlaylist] = useState(() => createPlaylist(assets, settings.store.getState()));
  if (playlist.items !== assets) setPlaylist(updatePlaylist(playlist, assets));

  const moveBy = useCallback((offset: number) => {
    setPlaylist((current) => movePlaylist(current, offset));
  }, []);

  const slide = getSlide(playlist, 0);
  return (
    <Stage
      isEmpty={!slide}
      renderContent={(viewport) =>
        slide && (
          <SlideshowPlayer
            playlist={playlist}
            slide={slide}
            viewport={viewport}
            onMove={moveBy}
            onRestart={() => setPlaylist(restartPlaylist)}
          />
        )
      }
    />
  );
}
