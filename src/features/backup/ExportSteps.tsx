import type { ReactNode } from "react";

import { Button } from "../../kit/controls/Button";
import { useServices } from "../../kit/hooks/use-services";
import { useAppNavigation } from "../../kit/routes";
import type { ExportState } from "../../lib/backup/backup-export";
import { formatCount } from "../../lib/format/quantities";
import { BackupPage } from "./BackupPage";
import { FileCard } from "./FileCard";
import { NameList } from "./NameList";

interface StepProps {
  state: ExportState;
  isBusy: boolean;
}

/** The file that waits to be saved, or else the saved ones, and what the backup leaves out. */
function ExportFiles({ state }: Pick<StepProps, "state">): ReactNode {
  const { stagedPart, savedParts, omittedNames } = state;
  return (
    <>
      {(stagedPart ? [stagedPart] : savedParts).map((part) => (
        <FileCard key={part.filename} file={part} />
      ))}
      {omittedNames.length > 0 && (
        <NameList
          title={`Left out: ${formatCount(omittedNames.length)} that couldn't be read`}
          names={omittedNames}
        />
      )}
    </>
  );
}

export function SaveStep({ state, isBusy }: StepProps): ReactNode {
  const { saveToDirectory, shareFile } = useServices().backupExport;
  const { partCount, savedParts } = state;
  const subject = partCount > 1 ? `File ${savedParts.length + 1} of ${partCount}` : "Your backup";
  return (
    <BackupPage
      title={`${subject} is ready to save`}
      message="Glassine read the file back, and every item in it opens. Save it where you can reach it without this phone."
      buttons={
        <>
          <Button
            variant="filled"
            label={isBusy ? "Saving…" : "Save to folder"}
            isDisabled={isBusy}
            onPress={() => void saveToDirectory()}
          />
          <Button label="Share" isDisabled={isBusy} onPress={() => void shareFile()} />
        </>
      }
    >
      <ExportFiles state={state} />
    </BackupPage>
  );
}

export function NextPartStep({ state, isBusy }: StepProps): ReactNode {
  const { stageNextPart } = useServices().backupExport;
  const savedCount = state.savedParts.length;
  return (
    <BackupPage
      title={`${savedCount} of ${state.partCount} files saved`}
      message="If the last file is on this phone, move it off to make room for the next one."
      buttons={
        <Button
          variant="filled"
          label={isBusy ? "Exporting…" : `Export file ${savedCount + 1}`}
          isDisabled={isBusy}
          onPress={() => void stageNextPart()}
        />
      }
    >
      <ExportFiles state={state} />
    </BackupPage>
  );
}

export function DoneStep({ state }: Pick<StepProps, "state">): ReactNode {
  const navigation = useAppNavigation();
  const files = state.partCount > 1 ? "each of these files" : "this file";
  return (
    <BackupPage
      title="Backup saved"
      message={`To restore your vault, import ${files} with the password you chose.`}
      outcome={state.omittedNames.length > 0 ? "warning" : "success"}
      buttons={<Button variant="filled" label="Done" onPress={() => navigation.goBack()} />}
    >
      <ExportFiles state={state} />
    </BackupPage>
  );
}
