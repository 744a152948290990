import type { StoredValue } from "@/database/StoredValue";
import { createEmitter } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import { SECOND_MS } from "@/domain/time";
import type { Services } from "@/services/Services";

const TOLERANCE_MS = 2 * SECOND_MS;

/**
 * The phone's time, corrected by an offset that is learned from the server. While the app
 * runs, only the server moves it back: an alarm dated before a receipt would not ring.
 */
export function createServerClock(
  { clock, api }: Services,
  storedOffset: StoredValue<number>,
) {
  // Constant until the phone's time is changed or the phone sleeps.
  const getEpoch = () => clock.getWallTime() - clock.getMonotonicTime();
  const corrections = createEmitter();
  let learnedOffsetMs = 0;
  /** How far the phone's time has been set back since the last verification. */
  let setBackMs = 0;
  let lastEpoch = getEpoch();
  let verifiedEpoch = NaN;
  const isVerified = () => Math.abs(getEpoch() - verifiedEpoch) < TOLERANCE_MS;

  /** A forward step looks like sleep, so it is followed, unless it can be the reversal of `setBackMs`. */
  function getOffsetMs(): number {
    const epoch = getEpoch();
    const stepMs = Math.round(epoch - lastEpoch);
    lastEpoch = epoch;
    if (stepMs <= -TOLERANCE_MS) {
      setBackMs -= stepMs;
      verifiedEpoch = NaN;
    } else if (stepMs >= Math.max(TOLERANCE_MS, setBackMs - TOLERANCE_MS)) {
      setBackMs = 0;
    }
    return learnedOffsetMs + setBackMs;
  }

  const getTime = () => clock.getWallTime() + getOffsetMs();

  async function verifyOffset() {
    const startEpoch = getEpoch();
    const startedAt = clock.getMonotonicTime();
    const { now } = await api.call("getServerTime", {});
    if (Math.abs(getEpoch() - startEpoch) >= TOLERANCE_MS) return;
    const previousOffsetMs = getOffsetMs();
    verifiedEpoch = startEpoch;

    // The server read its clock during the round trip, which bounds the true offset.
    const minOffsetMs = now - clock.getWallTime();
    const maxOffsetMs = minOffsetMs + clock.getMonotonicTime() - startedAt;
    const offsetMs =
      [previousOffsetMs, 0].find(
        (candidateMs) =>
          candidateMs > minOffsetMs - TOLERANCE_MS &&
          candidateMs < maxOffsetMs + TOLERANCE_MS,
      ) ?? minOffsetMs;
    if (offsetMs !== learnedOffsetMs)
      storedOffset.write(offsetMs).catch(logError);
    learnedOffsetMs = offsetMs;
    setBackMs = 0;
    if (offsetMs !== previousOffsetMs) corrections.emit();
  }

  return {
    isVerified,
    getTime,
    getOffsetMs,
    verifyOffset,
    /** Listeners run before anything else reads the corrected time. */
    subscribeToCorrections: corrections.subscribe,
    /** Stored with what is stamped now, so that the stamp can be corrected later. */
    getUnverifiedOffsetMs: () => (isVerified() ? undefined : getOffsetMs()),

    async ensureVerified() {
      if (!isVerified()) await verifyOffset();
    },

    async restoreOffset() {
      learnedOffsetMs = (await storedOffset.read()) ?? 0;
    },

    /** `pastTs` is known to have passed, so an earlier time was set back while the app was closed. */
    advanceToPastTime(pastTs: number) {
      const behindMs = pastTs - getTime();
      if (behindMs > 0 && !isVerified()) setBackMs += behindMs;
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
