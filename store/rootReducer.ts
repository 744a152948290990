import { combineSlices } from "@reduxjs/toolkit";
import { localAlertsSlice } from "./alerts/localAlertsSlice";
import { deviceSlice } from "./device/deviceSlice";
import { preferencesSlice } from "./device/preferencesSlice";
import { draftsSlice } from "./map/draftsSlice";
import { mapViewSlice } from "./map/mapViewSlice";
import { offlineAreasSlice } from "./offlineAreas/offlineAreasSlice";
import { overlaysSlice } from "./overlays/overlaysSlice";
import { radioSlice } from "./radio/radioSlice";
import { sessionSlice } from "./session/sessionSlice";
import { connectionSlice } from "./sync/connectionSlice";
import { outboxSlice } from "./sync/outboxSlice";
import { replicaSlice } from "./sync/replicaSlice";

export const rootReducer = combineSlices(
  deviceSlice,
  preferencesSlice,
  sessionSlice,
  connectionSlice,
  replicaSlice,
  outboxSlice,
  radioSlice,
  localAlertsSlice,
  mapViewSlice,
  draftsSlice,
  overlaysSlice,
  offlineAreasSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
