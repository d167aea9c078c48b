import type { Device } from "../../device/device";
import type { Unsubscribe } from "../../device/system";
import type { Library } from "./library";

const DEBOUNCE_MS = 300;

/** Refreshes on change events, and on return to the foreground because the events miss edits. */
export function watchLibrary({ media, system }: Device, library: Library): Unsubscribe {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  const removeChangeListener = media.addChangeListener(() => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => void library.refreshAssets(), DEBOUNCE_MS);
  });
  const removeAppStateListener = system.addAppStateListener((state) => {
    if (state === "active") void library.refreshAssets();
  });

  return () => {
    clearTimeout(debounceTimer);
    removeChangeListener();
    removeAppStateListener();
  };
}
