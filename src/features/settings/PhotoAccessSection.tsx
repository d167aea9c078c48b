import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Icon } from "../../kit/controls/Icon";
import { ListRow } from "../../kit/controls/ListRow";
import { useServices } from "../../kit/hooks/use-services";
import {
  openAccessSettings,
  requestFullAccess,
  selectMoreAssets,
} from "../../lib/library/media-access";
import { LinkRow } from "./LinkRow";
import { Section } from "./Section";

const ACCESS_LEVELS = {
  full: {
    icon: "images-outline",
    title: "All photos",
    description: "Glassine can see every photo and video on this phone.",
  },
  limited: {
    icon: "image-outline",
    title: "Selected photos only",
    description: "Glassine can see only the photos and videos you chose.",
  },
  denied: {
    icon: "eye-off-outline",
    title: "No access",
    description: "Glassine can't see your photos. Your vault still opens.",
  },
  undetermined: {
    icon: "eye-off-outline",
    title: "No access yet",
    description: "Glassine sees nothing until you allow it.",
  },
} as const;

/** The current media access level, and the ways to change it. */
export function PhotoAccessSection(): ReactNode {
  const services = useServices();
  const level = useStore(services.library.store, (state) => state.access?.level ?? "undetermined");
  const { icon, ...text } = ACCESS_LEVELS[level];
  return (
    <Section title="Photo access">
      <ListRow leading={<Icon name={icon} />} {...text} />
      {level === "limited" && (
        <LinkRow isExternal title="Select more" onPress={() => void selectMoreAssets(services)} />
      )}
      {level === "undetermined" ? (
        <LinkRow isExternal title="Allow access" onPress={() => void requestFullAccess(services)} />
      ) : (
        <LinkRow
          isExternal
          title="Change in system Settings"
          onPress={() => void openAccessSettings(services)}
        />
      )}
    </Section>
  );
}
