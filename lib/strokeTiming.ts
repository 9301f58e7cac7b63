/** The share of a trace that one path takes, so that several paths are drawn at any moment. */
const PATH_DURATION_RATIO = 0.35;

/** Returns how much of a path is drawn, 0 to 1, when the whole trace is at `traceProgress`. */
export function getPathProgress(
  traceProgress: number,
  pathIndex: number,
  pathCount: number
): number {
  'worklet';
  const start = (pathIndex / pathCount) * (1 - PATH_DURATION_RATIO);
  return Math.min(1, Math.max(0, (traceProgress - start) / PATH_DURATION_RATIO));
}
