import fs from "node:fs";
import path from "node:path";

import type { WebSocket } from "ws";

import { saveVideoFrame } from "../fakes/imaging";
import type { FakePhone } from "../fakes/phone";
import { findUnusedFilename } from "../fakes/world/disk";
import type { DeviceHostFunctions, DevicePageFunctions } from "../rpc/protocol";
import { ObjectRegistry } from "./object-registry";
import { createPageRpc, createSnapshot, subscribeWhileOpen } from "./page-connection";

/** Serves the device to the page that runs the app, and shows the system prompts in that page. */
export function serveDevice(socket: WebSocket, { device, world }: FakePhone): void {
  const { disk } = world;
  const registry = new ObjectRegistry();
  const page = createPageRpc<DevicePageFunctions, DeviceHostFunctions>(socket, {
    getSnapshot: () => createSnapshot(world),
    getService: (name) => registry.registerObject(device[name]),
    callMethod: (objectId, methodName, args) => registry.callMethod(objectId, methodName, args),
    saveVideoFrame: (jpegBytes) => saveVideoFrame(disk, jpegBytes),
    uploadPickerFile: (filename, bytes) => {
      const unusedName = findUnusedFilename(disk.outboxDirectory, path.basename(filename));
      const filePath = path.join(disk.outboxDirectory, unusedName);
      fs.writeFileSync(filePath, bytes);
      return filePath;
    },
  });

  // A page that closes while a prompt is open cancels the prompt.
  world.prompts.presenter = (prompt) => page.presentPrompt(prompt).catch(() => "Cancel" as const);
  subscribeWhileOpen(socket, world, ["appState", "settings"], () => {
    void page.updateSnapshot.asEvent(createSnapshot(world));
  });
  subscribeWhileOpen(socket, world, ["library"], () => void page.notifyLibraryChange.asEvent());
  socket.on("close", () => registry.disposeAll());
}
