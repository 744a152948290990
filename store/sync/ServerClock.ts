import type { StoredValue } from "@/database/StoredValue";
import { logError } from "@/domain/errors";
import { SECOND_MS } from "@/domain/time";
import type { Services } from "@/services/Services";

const TOLERANCE_MS = 2 * SECOND_MS;

/** The phone's time, corrected by an offset that is learned from the server. */
export function createServerClock(
  { clock, api }: Services,
  storedOffset: StoredValue<number>,
) {
  let offsetMs = 0;
  let verifiedEpoch = NaN;
  // Constant until the phone's time is changed or the phone sleeps.
  const getEpoch = () => clock.getWallTime() - clock.getMonotonicTime();
  const isVerified = () => Math.abs(getEpoch() - verifiedEpoch) < TOLERANCE_MS;

  return {
    isVerified,
    getTime: () => clock.getWallTime() + offsetMs,
    getOffsetMs: () => offsetMs,
    /** Stored with what is stamped now, so that the stamp can be corrected later. */
    getUnverifiedOffsetMs: () => (isVerified() ? undefined : offsetMs),

    async restoreOffset() {
      offsetMs = (await storedOffset.read()) ?? 0;
    },

    async verifyOffset() {
      const startEpoch = getEpoch();
      const startedAt = clock.getMonotonicTime();
      const { now } = await api.call("getServerTime", {});
      if (Math.abs(getEpoch() - startEpoch) >= TOLERANCE_MS) return;
      verifiedEpoch = startEpoch;

      // The server read its clock during the round trip, which bounds the true offset.
      const minOffsetMs = now - clock.getWallTime();
      const maxOffsetMs = minOffsetMs + clock.getMonotonicTime() - startedAt;
      const isPossible = (candidateMs: number) =>
        candidateMs > minOffsetMs - TOLERANCE_MS &&
        candidateMs < maxOffsetMs + TOLERANCE_MS;
      if (isPossible(offsetMs)) return;
      offsetMs = isPossible(0) ? 0 : minOffsetMs;
      storedOffset.write(offsetMs).catch(logError);
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
