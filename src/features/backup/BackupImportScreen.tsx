import type { ReactNode } from "react";
import { useStore } from "zustand";

import { VaultGate } from "../../actions/vault/VaultGate";
import { useServices } from "../../kit/hooks/use-services";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import { PasswordStep, PickStep, ResultStep } from "./ImportSteps";
import { useLeaveGuard } from "./use-leave-guard";

const TITLE = "Import backup";
const LEAVE_WARNING = {
  title: "Stop the import?",
  message: "Items restored so far stay in the vault. Import the file again to add the rest.",
  confirmLabel: "Stop import",
};

export function BackupImportScreen(): ReactNode {
  const { backupImport } = useServices();
  const { file, error, result } = useStore(backupImport.store);
  const isBusy = useStore(backupImport.taskCount) > 0;
  useLeaveGuard(isBusy && file ? LEAVE_WARNING : null, backupImport.resetImport);

  function renderStep(): ReactNode {
    if (result) return <ResultStep result={result} />;
    if (file) return <PasswordStep key={file.uri} file={file} error={error} isBusy={isBusy} />;
    return <PickStep error={error} isBusy={isBusy} />;
  }

  return (
    <VaultGate title={TITLE}>
      {() => <Screen header={<Header title={TITLE} />}>{renderStep()}</Screen>}
    </VaultGate>
  );
}
