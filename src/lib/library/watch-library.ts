import type { Device } from "../../device/device";
import { isAccessGranted } from "../../device/media";
import type { Unsubscribe } from "../../device/system";
import type { Library } from "./library";

const DEBOUNCE_MS = 300;

/** Refreshes on change events, and on return to the foreground because the events miss edits. */
export function watchLibrary({ media, system }: Device, library: Library): Unsubscribe {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let removeChangeListener: Unsubscribe | undefined;

  function scheduleRefresh(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => void library.refreshAssets(), DEBOUNCE_MS);
  }

  function subscribeIfGranted(): void {
    const { access } = library.store.getState();
    if (!isAccessGranted(access)) return;
    removeChangeListener ??= media.addChangeListener(scheduleRefresh);
  }

  subscribeIfGranted();
  const removeAccessListener = library.store.subscribe(subscribeIfGranted);
  const removeAppStateListener = system.addAppStateListener((state) => {
    if (state === "active") void library.refreshAssets();
  });

  return () => {
    clearTimeout(debounceTimer);
    removeAccessListener();
    removeChangeListener?.();
    removeAppStateListener();
  };
}
