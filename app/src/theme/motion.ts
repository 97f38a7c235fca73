/** Reanimated skips an animation by itself when the system asks for reduced motion. */
export const MOTION_DURATION_MS = 220;
