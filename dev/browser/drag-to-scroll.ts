const DRAG_THRESHOLD = 8;

/** Returns the view that a finger would scroll, unless a gesture or a field inside it comes first. */
function findScrollView(target: EventTarget | null, isHorizontal: boolean): Element | null {
  if (!(target instanceof Element) || target instanceof HTMLInputElement) return null;
  const { touchAction, overflowX, overflowY } = getComputedStyle(target);
  if (touchAction === "none") return null;
  if (/auto|scroll/.test(isHorizontal ? overflowX : overflowY)) return target;
  return findScrollView(target.parentElement, isHorizontal);
}

/** Lets a mouse drag scroll a list, as a finger does. */
export function enableDragToScroll(): void {
  let pressEvent: PointerEvent | null = null;
  let scrollView: Element | null = null;
  let isHorizontal = false;

  function handlePress(event: PointerEvent): void {
    pressEvent = event.pointerType === "mouse" ? event : null;
    scrollView = null;
  }

  function handleMove(event: PointerEvent): void {
    if (event.buttons !== 1) return;
    if (pressEvent) {
      const distanceX = Math.abs(event.clientX - pressEvent.clientX);
      const distanceY = Math.abs(event.clientY - pressEvent.clientY);
      if (Math.max(distanceX, distanceY) < DRAG_THRESHOLD) return;
      isHorizontal = distanceX > distanceY;
      scrollView = findScrollView(pressEvent.target, isHorizontal);
      pressEvent = null;
    }
    scrollView?.scrollBy(isHorizontal ? { left: -event.movementX } : { top: -event.movementY });
  }

  function suppressClickAfterScroll(event: MouseEvent): void {
    if (scrollView) event.stopPropagation();
    scrollView = null;
  }

  addEventListener("pointerdown", handlePress, { capture: true });
  addEventListener("pointermove", handleMove, { capture: true });
  addEventListener("click", suppressClickAfterScroll, { capture: true });
}
