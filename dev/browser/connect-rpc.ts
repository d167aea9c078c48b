import { type BirpcReturn, createBirpc } from "birpc";

import { RPC_OPTIONS } from "../rpc/codec";

export function openSocket(socketPath: string): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${location.host}${socketPath}`);
  socket.binaryType = "arraybuffer";
  return new Promise((resolve, reject) => {
    socket.addEventListener("open", () => resolve(socket));
    socket.addEventListener("error", () => reject(new Error(`Cannot connect to ${socket.url}`)));
  });
}

/** After `socket` closes, calls never settle, as in a process that has been killed. */
export function createHostRpc<HostFunctions extends object, PageFunctions extends object>(
  socket: WebSocket,
  pageFunctions: PageFunctions,
): BirpcReturn<HostFunctions, PageFunctions> {
  return createBirpc<HostFunctions, PageFunctions>(pageFunctions, {
    ...RPC_OPTIONS,
    post: (data: Uint8Array<ArrayBuffer>) => {
      if (socket.readyState === WebSocket.OPEN) socket.send(data);
    },
    on: (listener) => socket.addEventListener("message", (event) => listener(event.data)),
  });
}
