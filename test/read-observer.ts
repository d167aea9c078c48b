import type { Device } from "../src/device/device";

/** Returns a device that awaits `onRead` after each file read. */
export function observeReads(device: Device, onRead: (byteCount: number) => unknown): Device {
  async function openReader(fileUri: string) {
    const reader = await device.files.openReader(fileUri);
    async function read(offset: number, byteCount: number) {
      const bytes = await reader.read(offset, byteCount);
      await onRead(bytes.length);
      return bytes;
    }
    return { ...reader, read };
  }
  return { ...device, files: { ...device.files, openReader } };
}
