import { type Color, smoothstep } from "./color";
import { Random } from "./random";

const VIGNETTE_STRENGTH = 0.42;
const grainRandom = new Random(3);
/** The length is prime, so the grain does not align between rows. */
const GRAIN = Float32Array.from({ length: 65_521 }, () => grainRandom.nextFloat(-3.5, 3.5));

export interface Disc {
  x: number;
  y: number;
  radius: number;
}

/** A floating-point RGB bitmap. Pixel coordinates must be integers within its bounds. */
export class Canvas {
  private readonly channels: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.channels = new Float32Array(width * height * 3);
  }

  getPixel(x: number, y: number): Color {
    const { channels } = this;
    const index = (y * this.width + x) * 3;
    return {
      red: channels[index] ?? 0,
      green: channels[index + 1] ?? 0,
      blue: channels[index + 2] ?? 0,
    };
  }

  setPixel(x: number, y: number, color: Color): void {
    const index = (y * this.width + x) * 3;
    this.channels[index] = color.red;
    this.channels[index + 1] = color.green;
    this.channels[index + 2] = color.blue;
  }

  blendPixel(x: number, y: number, color: Color, opacity = 1, brightness = 1): void {
    if (opacity <= 0) return;
    const { channels } = this;
    const index = (y * this.width + x) * 3;
    const weight = opacity * brightness;
    channels[index] = (channels[index] ?? 0) * (1 - opacity) + color.red * weight;
    channels[index + 1] = (channels[index + 1] ?? 0) * (1 - opacity) + color.green * weight;
    channels[index + 2] = (channels[index + 2] ?? 0) * (1 - opacity) + color.blue * weight;
  }

  /** Calls `visit` for each pixel of the rectangle that lies on the canvas. */
  visitRectangle(
    left: number,
    top: number,
    right: number,
    bottom: number,
    visit: (x: number, y: number) => void,
  ): void {
    const endX = Math.min(this.width, right);
    const endY = Math.min(this.height, bottom);
    for (let y = Math.max(0, Math.floor(top)); y < endY; y++) {
      for (let x = Math.max(0, Math.floor(left)); x < endX; x++) visit(x, y);
    }
  }

  /** `softness` is the fraction of the radius over which the edge fades. */
  drawDisc(disc: Disc, color: Color, opacity: number, softness: number): void {
    const { radius } = disc;
    this.visitRectangle(
      disc.x - radius,
      disc.y - radius,
      disc.x + radius,
      disc.y + radius,
      (x, y) => {
        const distance = Math.sqrt((x - disc.x) * (x - disc.x) + (y - disc.y) * (y - disc.y));
        this.blendPixel(x, y, color, opacity * smoothstep(1, 1 - softness, distance / radius));
      },
    );
  }

  /** Converts to 8-bit RGB with a camera's vignette and sensor grain. */
  toBytes(): Uint8ClampedArray {
    const { width, height, channels } = this;
    const bytes = new Uint8ClampedArray(channels.length);
    for (let y = 0; y < height; y++) {
      const offsetY = y / height - 0.5;
      for (let x = 0; x < width; x++) {
        const offsetX = x / width - 0.5;
        const gain = 1.04 - VIGNETTE_STRENGTH * (offsetX * offsetX + offsetY * offsetY);
        const pixelIndex = y * width + x;
        const grain = GRAIN[pixelIndex % GRAIN.length] ?? 0;
        for (let index = pixelIndex * 3; index < pixelIndex * 3 + 3; index++) {
          bytes[index] = (channels[index] ?? 0) * gain + grain;
        }
      }
    }
    return bytes;
  }
}
