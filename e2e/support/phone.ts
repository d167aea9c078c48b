import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";
import sirv from "sirv";

import type { PhoneControls } from "../../dev/fakes/controls";
import { createFakePhone, type FakePhoneOptions } from "../../dev/fakes/phone";
import type { PromptButton } from "../../dev/fakes/world/prompts";
import { getSampleLibraryDirectory } from "../../dev/host/sample-cache";
import { startDevHost } from "../../dev/host/server";
import { APP_PAGE_PATH } from "../../dev/rpc/protocol";
import type { Device } from "../../src/device/device";
import type { MediaAccess } from "../../src/device/media";
import type { OperatingSystem } from "../../src/device/system";
import { listAccessibilityFindings } from "./accessibility";
import { Touchscreen } from "./touch";

export interface PhoneOptions extends Partial<Omit<FakePhoneOptions, "stateDirectory">> {
  /** Defaults to "full". A fresh install has "undetermined". */
  access?: MediaAccess["level"];
  /** Uses the generated sample library as `photosDirectory`. */
  hasSampleLibrary?: boolean;
}

export interface Phone {
  os: OperatingSystem;
  /** The dev host's root URL. */
  url: string;
  stateDirectory: string;
  controls: PhoneControls;
  /** The fakes behind the page, for seeding or inspecting what the app stores. */
  device: Device;
  touch: Touchscreen;
  systemDialog: Locator;
  /** Opens the app and waits for its first render. */
  launch: () => Promise<void>;
  /** Kills the app without warning, and launches it again over the same state. */
  restart: () => Promise<void>;
  /** Kills the app and clears its data and permission. Call `launch` afterwards. */
  clearAppData: () => Promise<void>;
  /** Waits for a System dialog, taps `button`, and waits for that dialog to close. */
  answerSystemDialog: (button: PromptButton) => Promise<void>;
  /** Checks `filenames` in the system's photo picker and taps Done. */
  selectSystemPhotos: (filenames: readonly string[]) => Promise<void>;
  /** Locates the visible grid tile whose accessible name includes `filename`. */
  getTile: (filename: string) => Locator;
  /** Fails on a serious or critical axe finding. */
  expectAccessible: () => Promise<void>;
  dispose: () => Promise<void>;
}

/** Matches `filename` as a whole word, so "1.jpg" does not match "11.jpg". */
function createFilenamePattern(filename: string): RegExp {
  return new RegExp(`(?<![\\w-])${filename.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&")}`);
}

export async function startPhone(page: Page, options: PhoneOptions): Promise<Phone> {
  const { os = "android", access = "full", itemCount, hasSampleLibrary } = options;
  const photosDirectory = hasSampleLibrary
    ? await getSampleLibraryDirectory()
    : options.photosDirectory;
  const stateDirectory = fs.mkdtempSync(path.join(tmpdir(), "glassine-e2e-"));
  const fakePhone = await createFakePhone({ os, stateDirectory, photosDirectory, itemCount });
  const { controls, device } = fakePhone;
  controls.setAccess(access);
  const handleRequest = sirv(process.env.GLASSINE_WEB_BUILD, { single: true, etag: true });
  const host = await startDevHost(fakePhone, { handleRequest });
  const systemDialog = page.getByRole("dialog", { name: "System", exact: true });

  async function launch(): Promise<void> {
    await page.goto(host.url + APP_PAGE_PATH);
    await expect(page.locator("#root")).not.toBeEmpty();
  }

  async function terminateApp(): Promise<void> {
    await page.goto("about:blank");
    host.terminateApp();
  }

  async function answerSystemDialog(button: PromptButton): Promise<void> {
    // A handle stays bound to this dialog, whereas a locator would also match the next one.
    const handle = await systemDialog
      .getByRole("button", { name: button, exact: true })
      .elementHandle();
    await handle!.tap();
    await handle!.waitForElementState("hidden");
  }

  return {
    os,
    url: host.url,
    stateDirectory,
    controls,
    device,
    touch: new Touchscreen(page, await page.context().newCDPSession(page)),
    systemDialog,
    launch,
    restart: async () => {
      await terminateApp();
      controls.enterForeground();
      await launch();
    },
    clearAppData: async () => {
      await terminateApp();
      controls.clearAppData();
    },
    answerSystemDialog,
    selectSystemPhotos: async (filenames) => {
      for (const name of filenames) {
        await systemDialog.getByRole("checkbox", { name, exact: true }).check();
      }
      await answerSystemDialog("Done");
    },
    getTile: (filename) =>
      page.getByRole("button", { name: createFilenamePattern(filename) }).filter({ visible: true }),
    expectAccessible: async () => {
      // Polling lets a fade finish, during which text has too little contrast.
      await expect.poll(() => listAccessibilityFindings(page)).toEqual([]);
    },
    dispose: async () => {
      await host.close();
      fs.rmSync(stateDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
