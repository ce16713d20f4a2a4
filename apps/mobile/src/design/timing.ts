import { cubicBezier, Easing } from "react-native-reanimated";

const DECELERATE = [0.2, 0.8, 0.2, 1] as const;

export const ARRIVE_MS = 260;
export const DEPART_MS = 140;

/** For `withTiming`, which by itself honours Reduce Motion. */
export const SETTLE = { duration: ARRIVE_MS, easing: Easing.bezier(...DECELERATE) };

/** For CSS transitions and animations. Their users check `useReducedMotion`. */
export const ARRIVE_CURVE = cubicBezier(...DECELERATE);
