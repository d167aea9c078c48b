import type { ViewStyle } from "react-native";
import { Easing } from "react-native-reanimated";
import type { CarouselItemAnimation } from "react-native-reanimated-carousel";

import { durationMs } from "../../kit/theme/metrics";
import type { SettingsValues } from "../../lib/settings/settings";

/** How much smaller a slide is as it enters, and how much larger as it leaves. */
const ZOOM_RANGE = 0.25;

/** One slide's exit and the next one's entrance. */
export const TRANSITION_TIMING = {
  duration: 2 * durationMs.entrance,
  easing: Easing.out(Easing.quad),
};

/** `progress` is 1 for the next slide, 0 for the current one and -1 for the previous one. */
function getFadeStyle(progress: number): ViewStyle {
  "worklet";
  return { opacity: Math.max(0, 1 - Math.abs(progress)) };
}

function getZoomStyle(progress: number): ViewStyle {
  "worklet";
  return { ...getFadeStyle(progress), transform: [{ scale: 1 - progress * ZOOM_RANGE }] };
}

/** Sliding is the pager's default. */
export const ITEM_ANIMATIONS: Record<
  SettingsValues["transition"],
  CarouselItemAnimation | undefined
> = { fade: getFadeStyle, slide: undefined, zoom: getZoomStyle };
