import type { WebSocket } from "ws";

import type { MediaRef } from "../../src/device/media";
import { toMediaRef } from "../fakes/library/asset-record";
import type { FakePhone } from "../fakes/phone";
import type { PanelHostFunctions, PanelPageFunctions } from "../rpc/protocol";
import { createPageRpc, createSnapshot, subscribeWhileOpen } from "./page-connection";

const LISTED_ASSET_COUNT = 200;
const LIMITED_ACCESS_ASSET_COUNT = 3;

/** Serves the Phone panel. It gets no control that takes a path on the computer. */
export function servePanel(
  socket: WebSocket,
  { controls, world }: FakePhone,
  terminateApp: () => void,
): void {
  const listNewestAssets = (count: number): MediaRef[] =>
    world.catalog
      .listRecords("creationTime")
      .slice(0, count)
      .map((record) => toMediaRef(world.os, record));

  /** The user leaves the app to change a system setting, so the app sees a return to the foreground. */
  function changeInSettings(change: () => void): void {
    const wasSwitchedAway = world.lifecycle.isSwitchedAway;
    controls.enterBackground();
    change();
    world.lifecycle.setSwitchedAway(wasSwitchedAway);
  }

  const page = createPageRpc<PanelPageFunctions, PanelHostFunctions>(socket, {
    getSnapshot: () => createSnapshot(world),
    setAccessLevel: (level) => {
      const grantedCount = level === "limited" ? LIMITED_ACCESS_ASSET_COUNT : 0;
      const grantedIds = listNewestAssets(grantedCount).map(({ id }) => id);
      changeInSettings(() => controls.setAccess(level, { grantedIds }));
    },
    setLocationAccess: (isGranted) => changeInSettings(() => controls.setLocationAccess(isGranted)),
    setSecurityLevel: (level) => changeInSettings(() => controls.setSecurityLevel(level)),
    addFingerprint: () => changeInSettings(controls.addFingerprint),
    setDeletePrompt: controls.setDeletePrompt,
    enterBackground: controls.enterBackground,
    enterForeground: controls.enterForeground,
    advanceTime: controls.advanceTime,
    setWallClock: (time) => changeInSettings(() => controls.setWallClock(time)),
    setFreeBytes: controls.setFreeBytes,
    listNewestAssets: () => listNewestAssets(LISTED_ASSET_COUNT),
    addGeneratedPhoto: () =>
      controls.addAsset({ creationTime: world.getCurrentTime(), width: 1600, height: 1200 }),
    addFile: (filename, bytes) => controls.addAsset({ filename, bytes }),
    deleteAsset: controls.deleteAsset,
    clearAppData: () => {
      terminateApp();
      controls.clearAppData();
    },
  });

  subscribeWhileOpen(socket, world, ["appState", "library", "settings"], () => {
    void page.updateSnapshot.asEvent(createSnapshot(world));
  });
}
