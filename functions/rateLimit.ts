export interface RateWindow {
  startedAt: number;
  count: number;
}

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Counts one more event. `retryAfterMs` is set when that event passes the limit. */
export function countEvent(
  previous: RateWindow | undefined,
  { maxCount, windowMs }: RateLimit,
  now: number,
) {
  const window: RateWindow =
    previous && now - previous.startedAt < windowMs
      ? { startedAt: previous.startedAt, count: previous.count + 1 }
      : { startedAt: now, count: 1 };
  return {
    window,
    retryAfterMs:
      window.count > maxCount ? window.startedAt + windowMs - now : undefined,
  };
}
