import { registerRootComponent } from "expo";

import { App } from "../../App";
import { DEVICE_SOCKET_PATH } from "../rpc/protocol";
import { createBrowserDevice } from "./browser-device";
import { openSocket } from "./connect-rpc";
import { enableDragToScroll } from "./drag-to-scroll";
import { ignorePlayRejections } from "./ignore-play-rejections";
import { imitateTouchScreen } from "./imitate-touch-screen";
import { showSystemDialog } from "./show-system-dialog";

async function offerRestart(): Promise<void> {
  const message = "Glassine was closed: the dev host stopped, or another tab opened the app.";
  await showSystemDialog({ kind: "settings", message, buttons: ["Open"], options: [] });
  location.reload();
}

export async function mountApp(): Promise<void> {
  const socket = await openSocket(DEVICE_SOCKET_PATH);
  socket.addEventListener("close", () => void offerRestart());
  const device = await createBrowserDevice(socket);
  imitateTouchScreen();
  enableDragToScroll();
  ignorePlayRejections();
  registerRootComponent(() => <App device={device} />);
}
