import { useSyncExternalStore } from "react";

import type { AppState } from "../../device/system";
import { useServices } from "./use-services";

export function useAppState(): AppState {
  const { system } = useServices().device;
  return useSyncExternalStore(system.addAppStateListener, system.getAppState);
}
