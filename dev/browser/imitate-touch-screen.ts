function preventImageDefault(event: Event): void {
  if (event.target instanceof HTMLImageElement) event.preventDefault();
}

/** react-native-web renders `scrollEnabled={false}` as these two styles. */
function isDisabledScrollView(target: EventTarget): boolean {
  if (!(target instanceof HTMLElement) || target.scrollHeight <= target.clientHeight) return false;
  const { touchAction, overflowY } = getComputedStyle(target);
  return touchAction === "none" && overflowY === "hidden";
}

function isScrollView(target: EventTarget): boolean {
  return target instanceof HTMLElement && /auto|scroll/.test(getComputedStyle(target).overflow);
}

/** Chromium also flings where nothing scrolls, and the next tap then only stops that fling. */
function preventDisabledScroll(event: TouchEvent): void {
  const path = event.composedPath();
  const canScroll = path.some(isScrollView) && !path.some(isDisabledScrollView);
  if (event.cancelable && !canScroll) event.preventDefault();
}

/** Suppresses the browser's responses to touch that a phone does not have. */
export function imitateTouchScreen(): void {
  addEventListener("contextmenu", preventImageDefault);
  addEventListener("dragstart", preventImageDefault);
  // A browser reads `touch-action` when a touch starts. A phone can stop scrolling in mid-touch.
  addEventListener("touchmove", preventDisabledScroll, { capture: true, passive: false });
}
