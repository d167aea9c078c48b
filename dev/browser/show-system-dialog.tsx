import { createRoot } from "react-dom/client";

import type { PromptAnswer, SystemPrompt } from "../fakes/world/prompts";
import { SystemDialog } from "./SystemDialog";

/** Renders `prompt` outside the app's React tree, and resolves when the user answers. */
export async function showSystemDialog(
  prompt: SystemPrompt,
  uploadFile?: (file: File) => Promise<string>,
): Promise<PromptAnswer> {
  const container = document.body.appendChild(document.createElement("div"));
  const root = createRoot(container);
  const answer = await new Promise<PromptAnswer>((resolve) => {
    root.render(<SystemDialog prompt={prompt} uploadFile={uploadFile} onAnswer={resolve} />);
  });
  root.unmount();
  container.remove();
  return answer;
}
