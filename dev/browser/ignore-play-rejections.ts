/** An unplayable file, a pause during loading, and blocked autoplay. */
const PLAY_ERROR_NAMES = new Set(["NotSupportedError", "AbortError", "NotAllowedError"]);

/**
 * The web build of expo-video drops the promise of `HTMLMediaElement.play`. On a phone `play`
 * cannot fail, and the player reports errors through its status, as it also does here.
 */
export function ignorePlayRejections(): void {
  addEventListener(
    "unhandledrejection",
    (event) => {
      if (event.reason instanceof DOMException && PLAY_ERROR_NAMES.has(event.reason.name)) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    { capture: true },
  );
}
