import type { ReactNode } from "react";
import { useStore } from "zustand";

import { VaultGate } from "../../actions/vault/VaultGate";
import { Button } from "../../kit/controls/Button";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import type { VaultSession } from "../../lib/vault/session/vault-session";
import { ExportForm } from "./ExportForm";
import { DoneStep, NextPartStep, SaveStep } from "./ExportSteps";
import { useLeaveGuard } from "./use-leave-guard";

const TITLE = "Export backup";
const LEAVE_WARNING = {
  title: "Leave without saving?",
  message:
    "This backup isn't finished, and what you haven't saved will be discarded. Your vault stays as it is.",
  confirmLabel: "Leave",
};

function ExportContent({ session }: { session: VaultSession }): ReactNode {
  const { backupExport } = useServices();
  const state = useStore(backupExport.store);
  const isBusy = useStore(backupExport.taskCount) > 0;
  const { items, listingStatus } = useStore(session.store);

  if (state.stagedPart) return <SaveStep state={state} isBusy={isBusy} />;
  if (state.savedParts.length < state.partCount)
    return <NextPartStep state={state} isBusy={isBusy} />;
  if (state.partCount > 0) return <DoneStep state={state} />;
  if (listingStatus === "loading") return null;
  if (items.length > 0) return <ExportForm items={items} isBusy={isBusy} />;
  if (listingStatus === "failed") {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The vault couldn't be read"
        message="Nothing has been changed."
      >
        <Button variant="filled" label="Try again" onPress={() => void session.refreshItems()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="document-lock-outline"
      title="Nothing to back up"
      message="Move photos or videos to the vault first, then export them here."
    />
  );
}

export function BackupExportScreen(): ReactNode {
  const { backupExport } = useServices();
  const { partCount, savedParts } = useStore(backupExport.store);
  const isBusy = useStore(backupExport.taskCount) > 0;
  const isUnfinished = partCount === 0 ? isBusy : savedParts.length < partCount;
  useLeaveGuard(isUnfinished ? LEAVE_WARNING : null, backupExport.resetExport);
  return (
    <VaultGate title={TITLE}>
      {(session) => (
        <Screen header={<Header title={TITLE} />}>
          <ExportContent session={session} />
        </Screen>
      )}
    </VaultGate>
  );
}
