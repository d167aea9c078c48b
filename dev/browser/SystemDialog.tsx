import { type ReactElement, useState } from "react";

import type { PromptAnswer, SystemPrompt } from "../fakes/world/prompts";

interface SystemDialogProps {
  prompt: SystemPrompt;
  /** Resolves to the option id of a file chosen on the computer. */
  uploadFile?: (file: File) => Promise<string>;
  onAnswer: (answer: PromptAnswer) => void;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

export function SystemDialog({ prompt, uploadFile, onAnswer }: SystemDialogProps): ReactElement {
  const { kind, message, buttons, options } = prompt;
  const isFilePicker = kind === "pickFile";
  const [selectedIds, setSelectedIds] = useState(() =>
    options.filter((option) => option.isSelected).map(({ id }) => id),
  );

  function toggleOption(id: string): void {
    if (isFilePicker) setSelectedIds([id]);
    else if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((other) => other !== id));
    else setSelectedIds([...selectedIds, id]);
  }

  async function openComputerFile(file: File | undefined): Promise<void> {
    if (file && uploadFile) onAnswer({ button: "Open", selectedIds: [await uploadFile(file)] });
  }

  return (
    <dialog
      ref={openModal}
      className="dev-surface system-dialog"
      aria-label="System"
      tabIndex={-1}
      onClose={() => onAnswer({ button: "Cancel" })}
    >
      <small>System</small>
      <p>{message}</p>
      <div className={isFilePicker ? "system-files" : "system-photos"}>
        {options.map(({ id, label, thumbnailUri }) => (
          <label key={id}>
            {thumbnailUri && <img src={thumbnailUri} alt="" loading="lazy" />}
            <input
              type={isFilePicker ? "radio" : "checkbox"}
              checked={selectedIds.includes(id)}
              onChange={() => toggleOption(id)}
            />
            <span>{label}</span>
          </label>
        ))}
      </div>
      {isFilePicker && (
        <label className="dev-field">
          From this computer
          <input type="file" onChange={(event) => void openComputerFile(event.target.files?.[0])} />
        </label>
      )}
      {buttons.map((button) => (
        <button key={button} type="button" onClick={() => onAnswer({ button, selectedIds })}>
          {button}
        </button>
      ))}
    </dialog>
  );
}
