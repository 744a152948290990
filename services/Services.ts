import type { ComponentType } from "react";
import type { Accounts } from "./accounts/Accounts";
import type { ServerApi } from "./api/ServerApi";
import type { Clock } from "./clock/Clock";
import type { Device } from "./device/Device";
import type { Files } from "./files/Files";
import type { Haptics } from "./haptics/Haptics";
import type { KeepAlive } from "./keepAlive/KeepAlive";
import type { LocationSource } from "./location/LocationSource";
import type { MapViewProps } from "./map/MapView";
import type { TilePacks } from "./map/TilePacks";
import type { Network } from "./network/Network";
import type { Notifier } from "./notifications/Notifier";
import type { PushChannel } from "./push/PushChannel";
import type { Radio } from "./radio/Radio";
import type { SharedRecords } from "./records/SharedRecords";
import type { AlarmSound } from "./sound/AlarmSound";
import type { KeyValueStorage } from "./storage/KeyValueStorage";

/** Everything outside the app's own logic. An entry point builds it and hands it in. */
export interface Services {
  accounts: Accounts;
  records: SharedRecords;
  api: ServerApi;
  /** Absent until a push vendor is handed in. */
  push?: PushChannel;
  storage: KeyValueStorage;
  clock: Clock;
  device: Device;
  network: Network;
  location: LocationSource;
  files: Files;
  radio: Radio;
  sound: AlarmSound;
  haptics: Haptics;
  notifier: Notifier;
  keepAlive: KeepAlive;
  MapView: ComponentType<MapViewProps>;
  tilePacks: TilePacks;
}
