import { expect, test } from "vitest";
import * as z from "zod";

import { createTestPhone } from "../../../test/test-phone";
import type { Device } from "../../device/device";
import type { KeyValueStorage } from "../../device/storage";
import { createStatus } from "../feedback/status";
import { createPersistedValue } from "./persisted-value";

const LONG_TEXT = "é🎂".repeat(400_000);

async function loadNote(device: Device, storageOverrides: Partial<KeyValueStorage> = {}) {
  const status = createStatus();
  const storage = { ...device.storage, ...storageOverrides };
  const note = createPersistedValue(
    { device: { ...device, storage }, status },
    { key: "note", label: "The note", defaultValue: "", schema: z.string() },
  );
  await note.load();
  return { ...note, status };
}

async function writeNote(device: Device, text: string, storageOverrides = {}) {
  const note = await loadNote(device, storageOverrides);
  note.setValue(text);
  await note.flush();
}

async function readNote(device: Device) {
  return (await loadNote(device)).store.getState();
}

async function readAllValues({ storage }: Device) {
  return Promise.all((await storage.listKeys()).map((key) => storage.getItem(key)));
}

const rejectCall = () => Promise.reject(new Error("Injected storage failure"));

test("a written value is read back", async () => {
  const { device } = await createTestPhone();
  await writeNote(device, "hello");
  expect(await readNote(device)).toBe("hello");
});

test("a value over Android's row limit is read back", async () => {
  const { device } = await createTestPhone();
  await writeNote(device, LONG_TEXT);
  expect((await readNote(device)) === LONG_TEXT).toBe(true);
});

test("no stored value exceeds 500 KB", async () => {
  const { device } = await createTestPhone();
  await writeNote(device, "語".repeat(1_000_000));
  const sizes = (await readAllValues(device)).map((value) => Buffer.byteLength(value!));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
});

test("replacing a chunked value removes its chunks", async () => {
  const { device } = await createTestPhone();
  await writeNote(device, LONG_TEXT);
  await writeNote(device, "short");
  expect(await device.storage.listKeys()).toEqual(["note"]);
});

test.each([0, 1, 2, 3])(
  "a chunked write that fails after %i keys keeps the previous value",
  async (writeLimit) => {
    const { device } = await createTestPhone();
    const previousText = "a".repeat(400_000);
    await writeNote(device, previousText);
    let writeCount = 0;
    const setItem = (key: string, value: string) =>
      writeCount++ < writeLimit ? device.storage.setItem(key, value) : rejectCall();

    await expect(writeNote(device, "b".repeat(400_000), { setItem })).rejects.toThrow("Injected");

    expect((await readNote(device)) === previousText).toBe(true);
  },
);

test.each([
  ["invalid JSON", '{"version":1,"da'],
  ["the wrong type", '{"version":1,"data":5}'],
  ["a newer version", '{"version":2,"data":"text"}'],
  ["missing chunks", "chunks:a:2"],
])("a value with %s is quarantined before its key is written", async (_case, garbledText) => {
  const { device } = await createTestPhone();
  await device.storage.setItem("note", garbledText);

  await writeNote(device, "new");

  expect(await readAllValues(device)).toContain(garbledText);
  expect(await readNote(device)).toBe("new");
});

test("a failed read blocks writes to the key", async () => {
  const { device } = await createTestPhone();
  await writeNote(device, "original");

  await expect(writeNote(device, "new", { getItem: rejectCall })).rejects.toMatchObject({
    code: "WRITE_BLOCKED",
  });

  expect(await readNote(device)).toBe("original");
});

test("a failed read is reported to the user", async () => {
  const { device } = await createTestPhone();
  const { status } = await loadNote(device, { getItem: rejectCall });
  expect(status.store.getState().message?.text).toMatch(/^The note couldn't be read/);
});

test("a failed write is reported to the user", async () => {
  const { device } = await createTestPhone();
  const { setValue, status } = await loadNote(device, { setItem: rejectCall });
  setValue("new");
  await expect
    .poll(() => status.store.getState().message?.text)
    .toMatch(/^The note couldn't be saved/);
});

test("a flush retries a write that failed", async () => {
  const { device, controls } = await createTestPhone();
  const note = await loadNote(device);
  controls.setFreeBytes(0);
  note.setValue("new");
  await Promise.allSettled([note.flush()]);

  controls.setFreeBytes(null);
  await note.flush();

  expect(await readNote(device)).toBe("new");
});
