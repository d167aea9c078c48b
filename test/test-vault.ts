import { createHash } from "node:crypto";
import fs from "node:fs";

import type { PhoneControls } from "../dev/fakes/controls";
import type { AssetInput } from "../dev/fakes/library/stored-assets";
import type { PendingDialog } from "../src/lib/feedback/dialogs";
import type { Services } from "../src/lib/services";
import { requestHide } from "../src/lib/vault/hide/request-hide";
import type { UnlockMethod } from "../src/lib/vault/keys/key-manager";
import type { RunningApp } from "./fault-sweep";
import { startTestApp } from "./test-app";
import { createTestPhone, type TestPhone, type TestPhoneOptions } from "./test-phone";

export function computeSha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Presses the last button of each app dialog, or "Cancel" in those that `cancelledTitle` matches. */
export function answerDialogs({ dialogs }: Services) {
  const script = { shown: [] as PendingDialog[], cancelledTitle: null as RegExp | null };
  dialogs.store.subscribe(([dialog]) => {
    if (!dialog) return;
    script.shown.push(dialog);
    const isCancelled = script.cancelledTitle?.test(dialog.title);
    queueMicrotask(isCancelled ? dialog.onDismiss : dialog.buttons.at(-1)!.onPress);
  });
  return script;
}

/** Starts the app on `phone`, with its dialogs answered. */
export async function launchVaultApp(phone: TestPhone) {
  const app = await startTestApp(phone.device);
  return { phone, app, controls: phone.controls, dialogs: answerDialogs(app) };
}

export async function createVaultApp(options?: TestPhoneOptions) {
  return launchVaultApp(await createTestPhone(options));
}

export async function restartVaultApp({ app, phone }: { app: Services; phone: TestPhone }) {
  app.stopServices();
  return launchVaultApp(await phone.restart());
}

/** Adds small photos to the library, and resolves to them once the app has listed them. */
export async function addPhotos({ app, controls }: RunningApp, inputs: readonly AssetInput[]) {
  const assets = [];
  for (const input of inputs) {
    assets.push(await controls.addAsset({ width: 48, height: 32, ...input }));
  }
  await app.library.refreshAssets();
  return assets;
}

/** Adds and hides photos. Resolves to their sorted SHA-256 hashes. */
export async function hidePhotos(running: RunningApp, inputs: readonly AssetInput[]) {
  const assets = await addPhotos(running, inputs);
  const hashes = assets.map(({ id }) => computeSha256(running.controls.readAssetBytes(id)));
  await requestHide(running.app, assets);
  return hashes.sort();
}

/** Resolves to the session once its listing is complete. */
export async function unlockVault({ vault }: Services, method?: UnlockMethod) {
  await vault.unlock(method);
  const session = vault.store.getState().session!;
  await session.refreshItems();
  return session;
}

export async function listVaultItems(app: Services) {
  return (await unlockVault(app)).store.getState().items;
}

/** Unlocks the vault, decrypts every readable file, and resolves to the sorted SHA-256 hashes. */
export async function hashVaultContents(app: Services): Promise<string[]> {
  await unlockVault(app);
  return app.vault.runJob(async (job) => {
    const hashes = [];
    for (const entry of (await job.listEntries()).entries) {
      const hash = createHash("sha256");
      await job.streamContent(entry, (chunk) => hash.update(chunk));
      hashes.push(hash.digest("hex"));
    }
    return hashes.sort();
  });
}

/** Returns the sorted SHA-256 hashes of the library's files. */
export function hashLibraryContents(controls: PhoneControls): string[] {
  return controls
    .listAssets()
    .map(({ id }) => computeSha256(controls.readAssetBytes(id)))
    .sort();
}

export function listVaultFiles(controls: PhoneControls): string[] {
  return controls.listAppFiles().filter((filePath) => filePath.endsWith(".vault"));
}

export function corruptFileByte(filePath: string, offset: number): void {
  const bytes = fs.readFileSync(filePath);
  fs.writeFileSync(filePath, bytes.with(offset, bytes.at(offset)! ^ 0xff));
}

/** Returns the app's files other than stored values and complete vault files. */
export function listLeftoverFiles(controls: PhoneControls): string[] {
  return controls.listAppFiles().filter((filePath) => !/\.vault$|\/app\/storage\//.test(filePath));
}

export function getStatusText({ status }: Services): string | undefined {
  return status.store.getState().message?.text;
}
