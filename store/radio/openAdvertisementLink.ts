import { SENSOR_PROFILES } from "@/domain/bluetooth/profiles/registry";
import { createRepeatFilter } from "@/domain/bluetooth/repeatFilter";
import { getUserMessage } from "@/domain/errors";
import type { AppContext } from "../runtime/context";
import type { Scanner } from "./Scanner";
import type { LinkOptions, SensorLink } from "./SensorLink";

const REJECTION_MESSAGES = {
  encrypted:
    "This sensor encrypts its readings. Switch encryption off in its maker's app.",
  version:
    "This sensor uses a data format that Flankvane does not read. Update its firmware.",
};

export function openAdvertisementLink(
  { services }: AppContext,
  scanner: Scanner,
  { device, onState, onValues }: LinkOptions,
): SensorLink {
  const profile = SENSOR_PROFILES[device.profileId];
  const dropRepeats = createRepeatFilter(profile.intervalMs);
  let reportedProblem: string | undefined | null = null;

  function reportProblem(problem: string | undefined) {
    if (problem === reportedProblem) return;
    reportedProblem = problem;
    onState({
      isConnected: problem === undefined,
      problem,
      hardwareId: device.advertisedHardwareId,
      streamsWhenLocked: false,
    });
  }

  const close = scanner.subscribe(
    (advertisement) => {
      if (
        advertisement.peripheralId !== device.peripheralId ||
        !profile.matchesAdvertisement(advertisement)
      )
        return;
      const packet = profile.decodeAdvertisement?.(advertisement);
      if (!packet || packet.rejection === "length") return;
      reportProblem(packet.rejection && REJECTION_MESSAGES[packet.rejection]);
      onValues(dropRepeats(packet, services.clock.getMonotonicTime()));
    },
    (error) => reportProblem(getUserMessage(error)),
  );
  return { close };
}
