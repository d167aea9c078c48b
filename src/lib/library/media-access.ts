import type { CoreServices } from "../core-services";

type AccessDependencies = Pick<CoreServices, "device" | "library" | "status">;

async function changeAccess(
  { library, status }: AccessDependencies,
  showSystemInterface: () => Promise<unknown>,
): Promise<void> {
  try {
    await showSystemInterface();
  } catch {
    status.showError("Photo access couldn't be changed here. Change it in system Settings.");
  }
  await library.refreshAssets();
}

/** Shows the system's access prompt, or opens system Settings when it would not show one. */
export function requestFullAccess(services: AccessDependencies): Promise<void> {
  const { media, system } = services.device;
  return changeAccess(services, async () => {
    const { canAskAgain } = await media.getAccess();
    await (canAskAgain ? media.requestAccess() : system.openSettings());
  });
}

export function selectMoreAssets(services: AccessDependencies): Promise<void> {
  return changeAccess(services, () => services.device.media.presentLimitedPicker());
}

export function openAccessSettings(services: AccessDependencies): Promise<void> {
  return changeAccess(services, () => services.device.system.openSettings());
}
