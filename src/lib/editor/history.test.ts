import { expect, test } from "vitest";

import { createEditHistory } from "./history";
import { createRecipe, rotateClockwise, setColor } from "./recipe";

const ORIGINAL = createRecipe({ width: 400, height: 300 });

function createTestHistory() {
  const history = createEditHistory(ORIGINAL);
  function dragBrightness(...values: number[]) {
    for (const brightness of values) {
      history.applyChange((recipe) => setColor(recipe, { brightness }), "brightness");
    }
    history.endGroup();
  }
  return { ...history, dragBrightness, getRecipe: () => history.store.getState().recipe };
}

test("undo reverts the latest change of any tool", () => {
  const history = createTestHistory();
  history.applyChange(rotateClockwise);
  history.dragBrightness(10);
  history.undoChange();
  expect(history.getRecipe()).toEqual(rotateClockwise(ORIGINAL));
});

test("redo restores an undone change", () => {
  const history = createTestHistory();
  history.applyChange(rotateClockwise);
  history.undoChange();
  history.redoChange();
  expect(history.getRecipe()).toEqual(rotateClockwise(ORIGINAL));
});

test("each slider drag is one undo step", () => {
  const history = createTestHistory();
  history.dragBrightness(5, 10);
  history.dragBrightness(20, 30, 40);
  history.undoChange();
  expect(history.getRecipe().color.brightness).toBe(10);
});

test("a new change clears the redo stack", () => {
  const history = createTestHistory();
  history.applyChange(rotateClockwise);
  history.undoChange();
  history.dragBrightness(10);
  expect(history.store.getState().redoStack).toEqual([]);
});

test("a change to the same values is no undo step", () => {
  const history = createTestHistory();
  history.dragBrightness(0);
  expect(history.store.getState().undoStack).toEqual([]);
});
