import { Easing } from "react-native-reanimated";

import { durationMs } from "../theme/metrics";

/** For content that comes to rest after a gesture. Reanimated skips it under reduced motion. */
export const SETTLE_TIMING = { duration: durationMs.entrance, easing: Easing.out(Easing.cubic) };
