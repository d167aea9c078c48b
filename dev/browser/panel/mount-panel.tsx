import { createRoot } from "react-dom/client";

import {
  PANEL_SOCKET_PATH,
  type PanelHostFunctions,
  type PanelPageFunctions,
  type PhoneSnapshot,
} from "../../rpc/protocol";
import { createHostRpc, openSocket } from "../connect-rpc";
import { PanelPage } from "./PanelPage";

export async function mountPanel(): Promise<void> {
  const root = createRoot(document.getElementById("root") ?? document.body);
  const socket = await openSocket(PANEL_SOCKET_PATH);
  const host = createHostRpc<PanelHostFunctions, PanelPageFunctions>(socket, { updateSnapshot });

  function updateSnapshot(snapshot: PhoneSnapshot): void {
    root.render(<PanelPage callHost={host.$call} snapshot={snapshot} />);
  }

  updateSnapshot(await host.getSnapshot());
}
