import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { createStore } from "zustand";
import type { StoreApi } from "zustand";

import { AssetSelectionScreen } from "../../actions/AssetSelectionScreen";
import type { MediaRef } from "../../device/media";
import { IconButton } from "../../kit/controls/IconButton";
import { SegmentedControl } from "../../kit/controls/SegmentedControl";
import { Header } from "../../kit/layout/Header";
import { useAppNavigation } from "../../kit/routes";
import { space } from "../../kit/theme/metrics";
import { createSelection } from "../../lib/grid/selection";
import type { Selection } from "../../lib/grid/selection";
import { LibraryBanners } from "./LibraryBanners";

const HEADER_LINKS = [
  { route: "Search", icon: "search-outline" },
  { route: "Cleaner", icon: "sparkles-outline" },
  { route: "Vault", icon: "lock-closed-outline" },
  { route: "Trash", icon: "trash-outline" },
  { route: "Settings", icon: "settings-outline" },
] as const;

export interface LibrarySegmentProps {
  selection: Selection<MediaRef>;
  /** The date that Photos shows. It outlives that segment. Infinity is the top. */
  visibleTime: StoreApi<number>;
}

export interface LibrarySegment {
  label: string;
  Content: (props: LibrarySegmentProps) => ReactNode;
}

export function LibraryScreen({ segments }: { segments: readonly LibrarySegment[] }): ReactNode {
  const navigation = useAppNavigation();
  const [selection] = useState(createSelection<MediaRef>);
  const [segmentIndex, setSegmentIndex] = useState(0);
  const [visibleTime] = useState(() => createStore(() => Infinity));
  const segment = segments[segmentIndex];

  const header = (
    <Header title="Library" leading={null}>
      {HEADER_LINKS.map(({ route, icon }) => (
        <IconButton
          key={route}
          label={route}
          icon={icon}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Header>
  );

  return (
    <AssetSelectionScreen selection={selection} header={header}>
      <SegmentedControl
        label="Library sections"
        options={segments.map(({ label }, index) => ({ label, value: index }))}
        value={segmentIndex}
        onChange={setSegmentIndex}
        style={styles.segments}
      />
      <LibraryBanners />
      {segment && <segment.Content selection={selection} visibleTime={visibleTime} />}
    </AssetSelectionScreen>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: space.page } });
