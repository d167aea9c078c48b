import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { VaultGate } from "../../actions/vault/VaultGate";
import { useServices } from "../../kit/hooks/use-services";
import type { ScreenProps } from "../../kit/routes";
import { MediaViewer } from "../../kit/viewer/MediaViewer";
import { useViewerPosition } from "../../kit/viewer/use-viewer-position";
import type { VaultSession } from "../../lib/vault/session/vault-session";
import { useVaultCommands } from "./use-vault-commands";
import { createVaultSource } from "./vault-source";

function VaultViewer({ session, itemId }: { session: VaultSession; itemId: string }): ReactNode {
  const { vault } = useServices();
  const items = useStore(session.store, (state) => state.items);
  const position = useViewerPosition(items, itemId);
  const source = useMemo(() => createVaultSource(session.media), [session]);
  const commands = useVaultCommands(() => (position.item ? [position.item] : []));
  return (
    <MediaViewer
      position={position}
      source={source}
      commands={commands}
      menuCommands={[{ label: "Lock now", icon: "lock-closed-outline", onPress: vault.lock }]}
    />
  );
}

/** A lock closes the viewer, so the next unlock shows the grid and not a full-screen photo. */
export function VaultViewerScreen({ navigation, route }: ScreenProps<"VaultViewer">): ReactNode {
  const isLocked = useStore(useServices().vault.store, (state) => state.session === null);
  useEffect(() => {
    if (!isLocked) return undefined;
    // Android keeps drawing a closing screen's views, so the picture is unmounted a frame earlier.
    const frameId = requestAnimationFrame(() => navigation.popTo("Vault"));
    return () => cancelAnimationFrame(frameId);
  }, [isLocked, navigation]);
  return (
    <VaultGate title="Vault">
      {(session) => <VaultViewer session={session} itemId={route.params.itemId} />}
    </VaultGate>
  );
}
