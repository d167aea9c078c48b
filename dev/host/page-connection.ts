import { type BirpcReturn, createBirpc } from "birpc";
import type { WebSocket } from "ws";

import type { World } from "../fakes/world/world";
import { RPC_OPTIONS } from "../rpc/codec";
import type { PhoneSnapshot } from "../rpc/protocol";

export function createSnapshot({ os, catalog, disk, lifecycle, settings }: World): PhoneSnapshot {
  return {
    ...settings.values,
    os,
    appState: lifecycle.appState,
    isSwitchedAway: lifecycle.isSwitchedAway,
    freeBytes: disk.freeBytes,
    assetCount: catalog.listRecords("insertion").length,
  };
}

/** Pending calls to the page reject when `socket` closes. */
export function createPageRpc<PageFunctions extends object, HostFunctions extends object>(
  socket: WebSocket,
  hostFunctions: HostFunctions,
): BirpcReturn<PageFunctions, HostFunctions> {
  socket.binaryType = "arraybuffer";
  const rpc = createBirpc<PageFunctions, HostFunctions>(hostFunctions, {
    ...RPC_OPTIONS,
    post: (data: Uint8Array) => socket.send(data),
    on: (listener) =>
      socket.on("message", (data) => {
        if (socket.readyState === socket.OPEN) listener(data);
      }),
  });
  socket.on("error", () => socket.terminate());
  socket.on("close", () => rpc.$close());
  return rpc;
}

/** Calls `listener` on each of the world's `eventNames` until `socket` closes. */
export function subscribeWhileOpen(
  socket: WebSocket,
  { events }: World,
  eventNames: readonly ("appState" | "library" | "settings")[],
  listener: () => void,
): void {
  for (const eventName of eventNames) {
    events.on(eventName, listener);
    socket.on("close", () => events.off(eventName, listener));
  }
}
