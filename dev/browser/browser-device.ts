import type { BirpcReturn } from "birpc";

import type { Device } from "../../src/device/device";
import type { AppState, Unsubscribe } from "../../src/device/system";
import { createFakeEncoding } from "../fakes/encoding";
import type { PromptAnswer, SystemPrompt } from "../fakes/world/prompts";
import type { DeviceHostFunctions, DevicePageFunctions, RemoteObject } from "../rpc/protocol";
import { createBrowserThumbnails } from "./browser-thumbnails";
import { createHostRpc } from "./connect-rpc";
import { showSystemDialog } from "./show-system-dialog";
import { drawFirstFrame } from "./video-frames";

type HostRpc = BirpcReturn<DeviceHostFunctions, DevicePageFunctions>;

/** Builds a local object whose methods call those of `remoteObject`. */
function createStub(host: HostRpc, { objectId, fields, methodNames }: RemoteObject): object {
  async function callMethod(methodName: string, ...args: unknown[]): Promise<unknown> {
    const result = await host.callMethod(objectId, methodName, args);
    if ("remoteObject" in result) return createStub(host, result.remoteObject);
    // Decoded bytes are a view of the whole message, whereas a native module returns a new buffer.
    return result.value instanceof Uint8Array ? result.value.slice() : result.value;
  }
  const methods = methodNames.map((name) => [name, callMethod.bind(null, name)] as const);
  return { ...fields, ...Object.fromEntries(methods) };
}

async function connectService<Name extends keyof Device>(
  host: HostRpc,
  name: Name,
): Promise<Device[Name]> {
  return createStub(host, await host.getService(name)) as Device[Name];
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Uses a message because browsers clamp nested timers and throttle those of hidden tabs. */
function yieldToEventLoop(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Asynchronous methods call the host's fakes. Synchronous ones read the host's latest snapshot. */
export async function createBrowserDevice(socket: WebSocket): Promise<Device> {
  const appStateListeners = new Set<(appState: AppState) => void>();
  const libraryListeners = new Set<() => void>();
  const state = {
    appState: "active" as AppState,
    hasDeletePrompt: true,
    wallClockOffsetMs: 0,
    monotonicOffsetMs: 0,
  };

  const host: HostRpc = createHostRpc<DeviceHostFunctions, DevicePageFunctions>(socket, {
    updateSnapshot: (snapshot) => {
      const hasNewAppState = snapshot.appState !== state.appState;
      Object.assign(state, snapshot);
      if (hasNewAppState) appStateListeners.forEach((listener) => listener(state.appState));
    },
    notifyLibraryChange: () => libraryListeners.forEach((listener) => listener()),
    presentPrompt: (prompt: SystemPrompt): Promise<PromptAnswer> =>
      showSystemDialog(prompt, async (file) =>
        host.uploadPickerFile(file.name, await readBlob(file)),
      ),
  });
  Object.assign(state, await host.getSnapshot());

  return {
    authenticator: await connectService(host, "authenticator"),
    crypto: await connectService(host, "crypto"),
    encoding: createFakeEncoding(),
    files: await connectService(host, "files"),
    imaging: {
      ...(await connectService(host, "imaging")),
      extractVideoFrame: async (fileUri) =>
        host.saveVideoFrame(await readBlob(await drawFirstFrame(fileUri))),
    },
    keys: await connectService(host, "keys"),
    media: {
      ...(await connectService(host, "media")),
      get hasDeletePrompt() {
        return state.hasDeletePrompt;
      },
      addChangeListener: (listener) => addListener(libraryListeners, listener),
    },
    sharing: await connectService(host, "sharing"),
    storage: await connectService(host, "storage"),
    system: {
      ...(await connectService(host, "system")),
      getCurrentTime: () => Date.now() + state.wallClockOffsetMs,
      getMonotonicTime: () => performance.now() + state.monotonicOffsetMs,
      getAppState: () => state.appState,
      addAppStateListener: (listener) => addListener(appStateListeners, listener),
      yieldToEventLoop,
      triggerHaptic: () => {},
    },
    thumbnails: createBrowserThumbnails(await connectService(host, "thumbnails")),
  };
}
