import { useState } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { BackupReminderBanner } from "../../actions/BackupReminderBanner";
import { VaultGate } from "../../actions/vault/VaultGate";
import { Button } from "../../kit/controls/Button";
import { useServices } from "../../kit/hooks/use-services";
import { Banner } from "../../kit/layout/Banner";
import { Header } from "../../kit/layout/Header";
import { SelectionScreen } from "../../kit/layout/SelectionScreen";
import { Toolbar } from "../../kit/layout/Toolbar";
import { MenuButton } from "../../kit/overlays/MenuButton";
import type { MenuCommand } from "../../kit/overlays/MenuButton";
import { useAppNavigation } from "../../kit/routes";
import { formatCount } from "../../lib/format/quantities";
import { createSelection } from "../../lib/grid/selection";
import type { Selection } from "../../lib/grid/selection";
import { requestLostFileRemoval } from "../../lib/vault/request-delete";
import type { VaultItem } from "../../lib/vault/session/vault-items";
import type { VaultSession } from "../../lib/vault/session/vault-session";
import { LostKeyScreen } from "./LostKeyScreen";
import { useVaultCommands } from "./use-vault-commands";
import { VaultGrid } from "./VaultGrid";

function VaultMenu({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { vault } = useServices();
  const commands: MenuCommand[] = [
    {
      label: "Export backup",
      icon: "share-outline",
      isDisabled: isEmpty,
      description: isEmpty ? "The vault is empty" : undefined,
      onPress: () => navigation.navigate("BackupExport"),
    },
    {
      label: "Import backup",
      icon: "download-outline",
      onPress: () => navigation.navigate("BackupImport"),
    },
    { label: "Lock now", icon: "lock-closed-outline", onPress: vault.lock },
  ];
  return <MenuButton commands={commands} />;
}

function VaultToolbar({ selection }: { selection: Selection<VaultItem> }): ReactNode {
  const isDisabled = useStore(selection.store, (state) => state.selectedIds.size === 0);
  const commands = useVaultCommands(selection.getSelectedItems, selection.exitSelection);
  return <Toolbar commands={commands.map((command) => ({ ...command, isDisabled }))} />;
}

function UnlockedVault({ session }: { session: VaultSession }): ReactNode {
  const services = useServices();
  const [selection] = useState(createSelection<VaultItem>);
  const { items, listingStatus, lostFileCount } = useStore(session.store);
  const isEmpty = items.length === 0;
  if (isEmpty && lostFileCount > 0 && listingStatus === "complete") {
    return <LostKeyScreen lostFileCount={lostFileCount} />;
  }

  const header = (
    <Header title="Vault">
      <VaultMenu isEmpty={isEmpty} />
    </Header>
  );
  return (
    <SelectionScreen
      selection={selection}
      selectionToolbar={<VaultToolbar selection={selection} />}
      header={header}
    >
      {listingStatus === "failed" && (
        <Banner color="danger" message="The vault's files couldn't be listed.">
          <Button variant="bare" label="Try again" onPress={() => void session.refreshItems()} />
        </Banner>
      )}
      {lostFileCount > 0 && !isEmpty && (
        <Banner message={`The key to ${formatCount(lostFileCount, "older file")} is missing.`}>
          <Button
            variant="bare"
            label="Remove"
            onPress={() => void requestLostFileRemoval(services, session)}
          />
        </Banner>
      )}
      <BackupReminderBanner placement="vault" />
      <VaultGrid session={session} selection={selection} />
    </SelectionScreen>
  );
}

export function VaultScreen(): ReactNode {
  return <VaultGate title="Vault">{(session) => <UnlockedVault session={session} />}</VaultGate>;
}
