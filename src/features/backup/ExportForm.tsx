import { useMemo, useRef, useState } from "react";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import type { TextInput } from "react-native";

import { Button } from "../../kit/controls/Button";
import { Text } from "../../kit/controls/Text";
import { useServices } from "../../kit/hooks/use-services";
import { MIN_PASSWORD_LENGTH, validateNewPassword } from "../../lib/backup/backup-password";
import { estimateBackupBytes } from "../../lib/backup/backup-plan";
import { formatBytes, formatCount } from "../../lib/format/quantities";
import type { VaultItem } from "../../lib/vault/session/vault-items";
import { BackupPage } from "./BackupPage";
import { PasswordField } from "./PasswordField";

interface ExportFormProps {
  items: readonly VaultItem[];
  isBusy: boolean;
}

export function ExportForm({ items, isBusy }: ExportFormProps): ReactNode {
  const { startExport } = useServices().backupExport;
  const confirmationField = useRef<TextInput>(null);
  const [password, setPassword] = useState("");
  const [confirmation, setConfirmation] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validateNewPassword(password, confirmation);
  const sizeBytes = useMemo(() => estimateBackupBytes(items), [items]);

  function submitForm(): void {
    setIsSubmitted(true);
    if (errors) return;
    Keyboard.dismiss();
    void startExport(password);
  }

  return (
    <BackupPage
      title={`Back up ${formatCount(items.length)}`}
      message={`The backup is an encrypted file of about ${formatBytes(sizeBytes)}. Choose a password of ${MIN_PASSWORD_LENGTH} characters or more for it.`}
      buttons={
        <Button
          variant="filled"
          label={isBusy ? "Exporting…" : "Export"}
          isDisabled={isBusy}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        label="Password"
        value={password}
        error={isSubmitted ? errors?.password : null}
        readOnly={isBusy}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={() => confirmationField.current?.focus()}
      />
      <PasswordField
        ref={confirmationField}
        label="Confirm password"
        value={confirmation}
        error={isSubmitted ? errors?.confirmation : null}
        readOnly={isBusy}
        autoComplete="new-password"
        returnKeyType="done"
        onChangeText={setConfirmation}
        onSubmitEditing={submitForm}
      />
      <Text variant="note" color="warning">
        This password can't be recovered. Without it nobody can open the backup, not even you.
      </Text>
    </BackupPage>
  );
}
