import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

import type { PhoneControls } from "../dev/fakes/controls";
import { createFakePhone, type FakePhoneOptions } from "../dev/fakes/phone";
import type { Device } from "../src/device/device";
import type { MediaAccess } from "../src/device/media";

export interface TestPhoneOptions extends Partial<Omit<FakePhoneOptions, "stateDirectory">> {
  /** Defaults to "full". */
  access?: MediaAccess["level"];
}

export interface TestPhone {
  device: Device;
  controls: PhoneControls;
  stateDirectory: string;
  /**
   * Resolves to a new phone over the same state directory. Listeners, scripted answers, the prompt
   * log and the free space limit do not carry over.
   */
  restart: () => Promise<TestPhone>;
}

/** Creates a directory that is removed when the current test finishes. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(tmpdir(), "glassine-test-"));
  onTestFinished(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

async function startPhone(options: FakePhoneOptions): Promise<TestPhone> {
  const { device, controls } = await createFakePhone(options);
  const { stateDirectory } = options;
  return { device, controls, stateDirectory, restart: () => startPhone(options) };
}

/** By default: Android, an empty library, full access, strong biometrics and approved prompts. */
export async function createTestPhone({
  access = "full",
  os = "android",
  ...options
}: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await startPhone({ ...options, os, stateDirectory: createTemporaryDirectory() });
  phone.controls.setAccess(access);
  return phone;
}
