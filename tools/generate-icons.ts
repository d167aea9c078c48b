import path from "node:path";

import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
const ICON_SIZE = 1024;
const PAPER_COLOR = "#FDFDFC";
const LIGHT_THEME_INK_COLOR = "#141414";
const DARK_THEME_INK_COLOR = "#EDEDEC";

const APP_ICON_MARK_SIZE = 720;
/** Keeps the mark inside Android's safe zone, a circle of 66/108 of `ICON_SIZE`. */
const ADAPTIVE_MARK_SIZE = 480;

/** Renders the mark in `inkColor`, `markSize` pixels wide, centered on a transparent square. */
async function renderMark(markSize: number, inkColor: string): Promise<Sharp> {
  const margin = (ICON_SIZE - markSize) / 2;
  const mark = await sharp(path.join(ASSETS_DIRECTORY, "mark.svg"))
    .resize(markSize)
    .flatten({ background: "white" })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: "white" })
    .toBuffer();
  const alpha = await sharp(mark).negate().extractChannel("red").toBuffer();
  const icon = await sharp({
    create: { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: inkColor },
  })
    .joinChannel(alpha)
    .png()
    .toBuffer();
  return sharp(icon);
}

async function generateIcons(): Promise<void> {
  const appIcon = await renderMark(APP_ICON_MARK_SIZE, LIGHT_THEME_INK_COLOR);
  const icons = {
    "icon.png": appIcon.flatten({ background: PAPER_COLOR }),
    "adaptive-icon.png": await renderMark(ADAPTIVE_MARK_SIZE, LIGHT_THEME_INK_COLOR),
    "monochrome-icon.png": await renderMark(ADAPTIVE_MARK_SIZE, "black"),
    "splash-icon.png": await renderMark(ICON_SIZE, LIGHT_THEME_INK_COLOR),
    "splash-icon-dark.png": await renderMark(ICON_SIZE, DARK_THEME_INK_COLOR),
  };
  for (const [filename, icon] of Object.entries(icons)) {
    await icon.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, filename));
  }
}

void generateIcons();
