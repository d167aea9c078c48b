import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useServices } from "../../kit/hooks/use-services";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import type { VaultSession } from "../../lib/vault/session/vault-session";
import { LockCard } from "./LockCard";

interface VaultGateProps {
  /** The header's title while the vault is locked. */
  title: string;
  /** Returns a whole screen. It is unmounted, with all of its state, when the vault locks. */
  children: (session: VaultSession) => ReactNode;
}

/** Blocks screen capture while mounted. Returns false until the system has answered. */
function useCaptureBlock(): boolean {
  const { status, vault } = useServices();
  const deviceState = useStore(vault.captureBlock.store, (state) => state.deviceState);
  useEffect(() => vault.captureBlock.acquire(), [vault]);
  useEffect(() => {
    if (deviceState !== "failed") return;
    status.showError("Screenshots couldn't be blocked. Leave the vault and open it again.");
  }, [deviceState, status]);
  return deviceState === "on" || deviceState === "failed";
}

/** The root of every screen that shows or uses the vault's content. */
export function VaultGate({ title, children }: VaultGateProps): ReactNode {
  const session = useStore(useServices().vault.store, (state) => state.session);
  const isCaptureSettled = useCaptureBlock();
  // Only opening a screen prompts by itself. A prompt after each lock would loop on Android, which
  // reports its own dialogs as leaving the app.
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (session && !hasBeenUnlocked) setHasBeenUnlocked(true);

  if (session && isCaptureSettled) return children(session);
  return (
    <Screen header={<Header title={title} />}>
      {!session && <LockCard promptsOnMount={!hasBeenUnlocked} />}
    </Screen>
  );
}
