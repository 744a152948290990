import type { SensorDevice } from "@/domain/bluetooth/profiles/registry";
import type { PacketValues } from "@/domain/bluetooth/profiles/sensorProfile";
import type { RadioConnection } from "@/services/radio/Radio";
import type { LinkState } from "./radioSlice";

export interface LinkOptions {
  device: SensorDevice;
  onState: (state: LinkState) => void;
  onValues: (values: PacketValues) => void;
}

/** A stream of one device's values, which restores itself until it is closed. */
export interface SensorLink {
  getConnection?: () => RadioConnection | undefined;
  close: () => void;
}
