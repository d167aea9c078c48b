import { Easing } from "react-native-reanimated";

import { durationMs } from "../theme/metrics";

/** For content that comes to rest after a gesture. Reanimated skips it under reduced motion. */
export const SETTLE_TIMING = { duration: durationMs.entrance, easing: Easing.out(Easing.cubic) };

/** The paging gesture and the pull gesture race to this distance, each on its own axis. */
export const DRAG_ACTIVATION_OFFSETS: [number, number] = [-12, 12];
