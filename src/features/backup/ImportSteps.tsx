import { useState } from "react";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { AlertText } from "../../kit/controls/AlertText";
import { Button } from "../../kit/controls/Button";
import { useServices } from "../../kit/hooks/use-services";
import { EmptyState } from "../../kit/layout/EmptyState";
import { useAppNavigation } from "../../kit/routes";
import type { ImportResult } from "../../lib/backup/backup-import";
import { DAMAGED_BACKUP_TEXT } from "../../lib/backup/format/backup-error";
import type { PickedBackup } from "../../lib/backup/picked-backup";
import { formatCount } from "../../lib/format/quantities";
import { BackupPage } from "./BackupPage";
import { CountTable } from "./CountTable";
import { FileCard } from "./FileCard";
import { NameList } from "./NameList";
import { PasswordField } from "./PasswordField";

interface StepProps {
  error: string | null;
  isBusy: boolean;
}

export function PickStep({ error, isBusy }: StepProps): ReactNode {
  const { pickFile } = useServices().backupImport;
  return (
    <EmptyState
      icon="document-lock-outline"
      title="Restore from a backup"
      message="A backup's items are added to the vault, and those already there are skipped."
    >
      <Button
        variant="filled"
        label={isBusy ? "Opening…" : "Choose file"}
        isDisabled={isBusy}
        onPress={() => void pickFile()}
      />
      {error !== null && (
        <AlertText variant="body" isCentered>
          {error}
        </AlertText>
      )}
    </EmptyState>
  );
}

export function PasswordStep({
  file,
  error,
  isBusy,
}: StepProps & { file: PickedBackup }): ReactNode {
  const { pickFile, startImport } = useServices().backupImport;
  const [password, setPassword] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  // After an error the reading goes on, but another attempt may replace it without waiting.
  const isImporting = isBusy && error === null;

  function submitForm(): void {
    setIsSubmitted(true);
    if (password === "") return;
    Keyboard.dismiss();
    void startImport(password);
  }

  return (
    <BackupPage
      title="Enter the backup's password"
      message="It's the one you chose when you exported this file."
      buttons={
        <>
          <Button
            variant="filled"
            label={isImporting ? "Importing…" : "Import"}
            isDisabled={isImporting}
            onPress={submitForm}
          />
          {!isImporting && (
            <Button variant="bare" label="Choose another file" onPress={() => void pickFile()} />
          )}
        </>
      }
    >
      <FileCard file={file} />
      <PasswordField
        label="Password"
        value={password}
        error={error ?? (isSubmitted && password === "" ? "Type the password first." : null)}
        readOnly={isImporting}
        autoComplete="current-password"
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitForm}
      />
    </BackupPage>
  );
}

export function ResultStep({ result }: { result: ImportResult }): ReactNode {
  const navigation = useAppNavigation();
  const { pickFile } = useServices().backupImport;
  const { isWhole, restoredCount, damagedCount, damagedNames } = result;
  return (
    <BackupPage
      title={restoredCount > 0 ? `${formatCount(restoredCount)} restored` : "No items added"}
      message={
        damagedCount > 0
          ? "Every intact item in this file is in your vault. Another backup may hold the damaged ones."
          : "Every item in this file is in your vault."
      }
      outcome={isWhole ? "success" : "warning"}
      buttons={
        <>
          <Button variant="filled" label="View vault" onPress={() => navigation.popTo("Vault")} />
          <Button variant="bare" label="Import another file" onPress={() => void pickFile()} />
        </>
      }
    >
      <CountTable result={result} />
      {!isWhole && <NameList title={DAMAGED_BACKUP_TEXT} names={damagedNames} />}
    </BackupPage>
  );
}
