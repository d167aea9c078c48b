import { expect, test } from "vitest";

import { type ColorSettings, createColorMatrix, NEUTRAL_COLOR } from "./color-matrix";
import { createStrip } from "./render/bmp";
import { drawTile } from "./render/draw-tile";

function transformPixel(rgb: number[], changes: Partial<ColorSettings>) {
  const size = { width: 1, height: 1 };
  const strip = createStrip(0, size);
  const tile = { ...size, layout: "rgb", samples: Uint8Array.from(rgb), iccProfile: null } as const;
  drawTile(strip, 0, tile, createColorMatrix({ ...NEUTRAL_COLOR, ...changes }));
  return [...strip.pixels.subarray(0, 3)].reverse();
}

// The input's Rec. 709 luma is 109.9.
test.each<[Partial<ColorSettings>, number[]]>([
  [{}, [160, 100, 60]],
  [{ filter: "mono" }, [110, 110, 110]],
  [{ filter: "sepia" }, [132, 106, 79]],
  [{ filter: "warm" }, [174, 101, 52]],
  [{ filter: "cool" }, [144, 100, 66]],
  [{ filter: "vivid" }, [183, 93, 34]],
  [{ brightness: 40 }, [196, 127, 81]],
  [{ brightness: -100 }, [83, 41, 12]],
  [{ contrast: -100 }, [144, 114, 94]],
  [{ saturation: -100 }, [110, 110, 110]],
  [{ saturation: 100 }, [210, 90, 10]],
])("%o maps (160, 100, 60) to %j", (changes, expectedPixel) => {
  expect(transformPixel([160, 100, 60], changes)).toEqual(expectedPixel);
});

test("the strongest settings clamp instead of wrapping", () => {
  const changes = { filter: "vivid", brightness: 100, contrast: 100, saturation: 100 } as const;
  expect(transformPixel([255, 0, 255], changes)).toEqual([255, 0, 255]);
});
