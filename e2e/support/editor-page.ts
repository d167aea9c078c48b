import { expect, type Locator, type Page } from "@playwright/test";

import type { AssetInput } from "../../dev/fakes/library/stored-assets";
import { openBitmap } from "../../dev/fakes/pictures/bitmap";
import type { MediaRef } from "../../src/device/media";
import type { Phone } from "./phone";
import { getButton } from "./steps";

/** A position as fractions of the displayed photo's width and height. */
type PhotoPosition = [number, number];

export const QUADRANT_COLORS = {
  topLeft: [160, 60, 60],
  topRight: [60, 160, 60],
  bottomLeft: [60, 60, 160],
  bottomRight: [160, 160, 60],
};

const MAX_SLIDER_MOVE_COUNT = 8;

function createQuadrantPhoto(): Promise<Buffer> {
  const pixels = Uint8Array.from(Object.values(QUADRANT_COLORS).flat());
  return openBitmap({ pixels, width: 2, height: 2, channels: 3 })
    .resize(640, 480, { fit: "fill", kernel: "nearest" })
    .jpeg({ quality: 100 })
    .toBuffer();
}

/** Drives the Editor screen by touch. */
export class EditorPage {
  readonly photo: Locator;

  private constructor(
    private readonly page: Page,
    private readonly phone: Phone,
    readonly asset: MediaRef,
  ) {
    this.photo = page.getByRole("img", { name: "Edited photo" });
  }

  /** Launches the app and edits its only photo, by default one of four colored quadrants. */
  static async open(page: Page, phone: Phone, input?: AssetInput): Promise<EditorPage> {
    const asset = await phone.controls.addAsset(
      input ?? { filename: "photo.jpg", bytes: await createQuadrantPhoto() },
    );
    const editor = new EditorPage(page, phone, asset);
    await phone.launch();
    await phone.getTile(asset.filename).tap();
    await editor.tapButton("Edit");
    return editor;
  }

  tapButton(name: string): Promise<void> {
    return getButton(this.page, name).tap();
  }

  selectTab(name: string): Promise<void> {
    return this.page.getByRole("tab", { name, exact: true }).tap();
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole("radio", { name, exact: true }).tap();
  }

  async dragOnPhoto(from: PhotoPosition, to: PhotoPosition): Promise<void> {
    const box = (await this.photo.boundingBox())!;
    const getPoint = ([x, y]: PhotoPosition) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    });
    await this.phone.touch.drag(getPoint(from), getPoint(to));
  }

  /** Like a user, it corrects the finger's position until `readout` shows `value`. */
  async dragSlider(name: string, readout: Locator, value: number): Promise<void> {
    const slider = this.page.getByRole("slider", { name });
    const readValue = async () => parseInt((await readout.innerText()).replace("−", "-"));
    const min = Number(await slider.getAttribute("aria-valuemin"));
    const max = Number(await slider.getAttribute("aria-valuemax"));
    const box = (await slider.boundingBox())!;
    const stepWidth = box.width / (max - min);
    const point = { x: box.x + ((await readValue()) - min) * stepWidth, y: box.y + box.height / 2 };
    await this.phone.touch.press({ ...point });
    for (let moveCount = 0; moveCount < MAX_SLIDER_MOVE_COUNT; moveCount++) {
      const difference = value - (await readValue());
      if (difference === 0) break;
      point.x += difference * stepWidth;
      await this.phone.touch.moveTo({ ...point });
    }
    await this.phone.touch.release();
    expect(await readValue()).toBe(value);
  }

  dragAdjustment(name: string, value: number): Promise<void> {
    return this.dragSlider(name, this.page.getByRole("button", { name: `Reset ${name}` }), value);
  }

  async saveCopy(): Promise<MediaRef & { bytes: Buffer }> {
    const { controls } = this.phone;
    await this.tapButton("Save");
    await expect(this.page.getByText("Saved as a new copy")).toBeVisible();
    const copy = controls.listAssets().find(({ id }) => id !== this.asset.id)!;
    return { ...copy, bytes: controls.readAssetBytes(copy.id) };
  }
}
