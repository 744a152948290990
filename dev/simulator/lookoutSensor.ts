import { identifyDevice } from "@/domain/bluetooth/profiles/registry";
import type { AppStore } from "@/store/createAppStore";
import { connectSensor } from "@/store/radio/pairingThunks";
import { selectPairings } from "@/store/radio/radioSlice";
import { selectOwnSensors } from "@/store/sensors/sensorSelectors";
import { selectAppStage } from "@/store/session/sessionSelectors";
import { selectUserId } from "@/store/session/sessionSlice";
import { lookoutSensor } from "./sensors";

/** Gives the seeded lookout's phone the pairing that it would have from earlier in the shift. */
export function connectLookoutSensor(store: AppStore): void {
  store.subscribe(() => {
    const state = store.getState();
    if (selectUserId(state) !== "lookout" || selectAppStage(state) !== "member")
      return;
    const sensor = selectOwnSensors(state).find(({ hardwareId }) =>
      hardwareId.endsWith(lookoutSensor.serial),
    );
    const device = identifyDevice(lookoutSensor.advertisement);
    if (sensor && device && !selectPairings(state)[sensor.id])
      store.dispatch(connectSensor(sensor.id, device));
  });
}
