import { useCallback, useMemo } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { GridPlaceholder } from "../../kit/grid/GridPlaceholder";
import { MediaGrid } from "../../kit/grid/MediaGrid";
import { EmptyState } from "../../kit/layout/EmptyState";
import { useAppNavigation } from "../../kit/routes";
import type { Selection } from "../../lib/grid/selection";
import type { VaultItem } from "../../lib/vault/session/vault-items";
import type { VaultSession } from "../../lib/vault/session/vault-session";
import { ImportBackupButton } from "./ImportBackupButton";
import { createVaultSource } from "./vault-source";

interface VaultGridProps {
  session: VaultSession;
  selection: Selection<VaultItem>;
}

export function VaultGrid({ session, selection }: VaultGridProps): ReactNode {
  const navigation = useAppNavigation();
  const { items, listingStatus, damagedIds } = useStore(session.store);
  const source = useMemo(() => createVaultSource(session.media), [session]);
  const openViewer = useCallback(
    (item: VaultItem) => navigation.navigate("VaultViewer", { itemId: item.id }),
    [navigation],
  );
  const getCaption = useCallback(
    (item: VaultItem) => {
      if (damagedIds.has(item.id)) return "Damaged";
      return item.entries.length > 1 ? "Live" : undefined;
    },
    [damagedIds],
  );

  if (items.length > 0) {
    return (
      <MediaGrid
        items={items}
        thumbnailSource={source}
        selection={selection}
        onOpenItem={openViewer}
        getCaption={getCaption}
      />
    );
  }
  if (listingStatus === "failed") return null;
  if (listingStatus === "loading") return <GridPlaceholder />;
  return (
    <EmptyState
      icon="lock-open-outline"
      title="Your vault is empty"
      message="Select photos in your library and choose Move to vault, or import a backup."
    >
      <ImportBackupButton variant="outlined" />
    </EmptyState>
  );
}
