import type { ReactNode } from "react";

import { EmptyState } from "../../kit/layout/EmptyState";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import { formatCount } from "../../lib/format/quantities";
import { ImportBackupButton } from "./ImportBackupButton";

export function LostKeyScreen({ lostFileCount }: { lostFileCount: number }): ReactNode {
  const fileCount = formatCount(lostFileCount, "hidden file");
  return (
    <Screen header={<Header title="Vault" />}>
      <EmptyState
        icon="key-outline"
        title="Vault key unavailable. Import a backup."
        message={`This phone no longer has the key to ${fileCount}. Nothing has been deleted.`}
      >
        <ImportBackupButton variant="filled" />
      </EmptyState>
    </Screen>
  );
}
