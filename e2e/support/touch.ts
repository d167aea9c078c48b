import { setTimeout as sleep } from "node:timers/promises";

import type { CDPSession, Locator, Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

/** A viewport position, or the center of an element. */
type TouchTarget = Point | Locator;

const LONG_PRESS_MS = 800;
const FRAME_MS = 16;
/** A pause of this length before lifting leaves the gesture with no velocity. */
const REST_MS = 150;
const DRAG_STEP_COUNT = 12;
const SWIPE_STEP_COUNT = 5;
const SWIPE_VIEWPORT_FRACTION = 0.7;
const PINCH_MAX_RADIUS = 140;
const DIRECTION_VECTORS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

async function resolvePoint(target: TouchTarget): Promise<Point> {
  if ("x" in target) return target;
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error("The touch target has no bounding box");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Gestures sent as real touch events. For a tap, use `locator.tap()`. */
export class Touchscreen {
  private points: Point[] = [];

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Puts one finger down on each target. */
  async press(...targets: TouchTarget[]): Promise<void> {
    await this.dispatchEvent("touchStart", await Promise.all(targets.map(resolvePoint)));
  }

  /** Slides each finger that is down to its target. */
  async moveTo(...targets: TouchTarget[]): Promise<void> {
    const starts = this.points;
    const ends = await Promise.all(targets.map(resolvePoint));
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const points = starts.map((start, index) => interpolatePoint(start, ends[index]!, fraction));
      await this.dispatchEvent("touchMove", points);
      await sleep(FRAME_MS);
    }
    await sleep(REST_MS);
  }

  async release(): Promise<void> {
    await this.dispatchEvent("touchEnd", []);
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.press(target);
    await this.waitForLongPress();
    await this.release();
  }

  async doubleTap(target: TouchTarget = this.getViewportCenter()): Promise<void> {
    const point = await resolvePoint(target);
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      await this.press(point);
      await this.release();
    }
  }

  /** Drags slowly and lifts at rest. With `longPress`, it holds before it moves. */
  async drag(from: TouchTarget, to: TouchTarget, { longPress = false } = {}): Promise<void> {
    await this.press(from);
    if (longPress) await this.waitForLongPress();
    await this.moveTo(to);
    await this.release();
  }

  /** Flicks through `center`. `direction` is the finger's, so "left" shows the next page. */
  async swipe(
    direction: keyof typeof DIRECTION_VECTORS,
    center: TouchTarget = this.getViewportCenter(),
  ): Promise<void> {
    const { x, y } = await resolvePoint(center);
    const { width, height } = this.page.viewportSize()!;
    const offsetX = (DIRECTION_VECTORS[direction].x * width * SWIPE_VIEWPORT_FRACTION) / 2;
    const offsetY = (DIRECTION_VECTORS[direction].y * height * SWIPE_VIEWPORT_FRACTION) / 2;
    const start = { x: x - offsetX, y: y - offsetY };
    const end = { x: x + offsetX, y: y + offsetY };
    await this.press(start);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await this.dispatchEvent("touchMove", [
        interpolatePoint(start, end, step / SWIPE_STEP_COUNT),
      ]);
    }
    await this.release();
  }

  /** A `scale` above 1 spreads the fingers, and one below 1 closes them. */
  async pinch(scale: number, center: TouchTarget = this.getViewportCenter()): Promise<void> {
    const { x, y } = await resolvePoint(center);
    const getFingerPoints = (radius: number): Point[] => [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
    const startRadius = PINCH_MAX_RADIUS / Math.max(1, scale);
    await this.press(...getFingerPoints(startRadius));
    await this.moveTo(...getFingerPoints(startRadius * scale));
    await this.release();
  }

  /** Waits on the page's timer queue, so the app's long-press timer fires first on a busy machine. */
  private async waitForLongPress(): Promise<void> {
    await this.page.evaluate(
      (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
      LONG_PRESS_MS,
    );
  }

  private getViewportCenter(): Point {
    const { width, height } = this.page.viewportSize()!;
    return { x: width / 2, y: height / 2 };
  }

  private async dispatchEvent(
    type: "touchStart" | "touchMove" | "touchEnd",
    points: Point[],
  ): Promise<void> {
    this.points = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}
