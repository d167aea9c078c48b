import { expect, test, vi } from "vitest";

import { renderImage } from "./imaging";

function createFixture() {
  const image = {
    width: 4,
    height: 3,
    saveAsync: vi.fn().mockResolvedValue({ uri: "file:///out" }),
  };
  const calls: unknown[] = [];
  const recordCall = (name: string) => (argument: unknown) => calls.push([name, argument]);
  const context = {
    crop: recordCall("crop"),
    flip: recordCall("flip"),
    resize: recordCall("resize"),
    rotate: recordCall("rotate"),
    release: vi.fn(),
    renderAsync: vi.fn().mockResolvedValue(image),
  };
  const manipulator = {
    ImageManipulator: { manipulate: () => context },
    SaveFormat: { JPEG: "jpeg", PNG: "png" },
  } as never;
  return { calls, context, image, manipulator };
}

test("applies operations in order", async () => {
  const { calls, manipulator } = createFixture();
  await renderImage(manipulator, "file:///in", [
    { type: "rotate", degrees: 90 },
    { type: "flip", axis: "vertical" },
    { type: "crop", x: 1, y: 2, width: 3, height: 4 },
    { type: "resize", width: 5, height: 6 },
  ]);
  expect(calls).toEqual([
    ["rotate", 90],
    ["flip", "vertical"],
    ["crop", { originX: 1, originY: 2, width: 3, height: 4 }],
    ["resize", { width: 5, height: 6 }],
  ]);
});

test("releases the context when decoding fails", async () => {
  const { context, manipulator } = createFixture();
  context.renderAsync.mockRejectedValue(new Error("corrupt"));
  await expect(renderImage(manipulator, "file:///in", [])).rejects.toThrow("corrupt");
  expect(context.release).toHaveBeenCalledOnce();
});

test("saves with the requested format and quality", async () => {
  const { image, manipulator } = createFixture();
  const handle = await renderImage(manipulator, "file:///in", []);
  expect(await handle.saveFile({ format: "jpeg", quality: 0.92 })).toBe("file:///out");
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.92 });
});
