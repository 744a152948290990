import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { keyBy, omitBy } from "es-toolkit";
import type { Pairing } from "@/database/storedSchemas";
import type { RadioState } from "@/domain/bluetooth/gatt";
import type { SensorDevice } from "@/domain/bluetooth/profiles/registry";
import type { LatestValues } from "@/domain/readings/latestValues";
import { orgClosed } from "../session/sessionSlice";

export interface LinkState {
  isConnected: boolean;
  /** Why no readings arrive, in words for the user. */
  problem?: string;
  /** Absent for a device with no id that every phone can see. */
  hardwareId?: string;
  firmware?: string;
  supportsWifi?: boolean;
  streamsWhenLocked?: boolean;
}

interface LocalReadings {
  latest: LatestValues;
  shiftDeg: number | undefined;
}

interface RadioSliceState {
  radioState: RadioState;
  /** By sensor id. */
  pairings: Record<string, Pairing>;
  /** By peripheral id. */
  links: Record<string, LinkState>;
  /** By sensor id: what this phone has received over Bluetooth. */
  localReadings: Record<string, LocalReadings>;
  /** The device on the pairing screen, which streams before it is a sensor. */
  candidate?: SensorDevice;
  candidateLatest: LatestValues;
  backlogCount: number;
}

const initialState: RadioSliceState = {
  radioState: "unknown",
  pairings: {},
  links: {},
  localReadings: {},
  candidateLatest: {},
  backlogCount: 0,
};

export const radioSlice = createSlice({
  name: "radio",
  initialState,
  reducers: {
    radioStateChanged(state, { payload }: PayloadAction<RadioState>) {
      state.radioState = payload;
    },
    pairingsRestored(state, { payload }: PayloadAction<Pairing[]>) {
      state.pairings = keyBy(payload, ({ sensorId }) => sensorId);
    },
    pairingSaved(state, { payload }: PayloadAction<Pairing>) {
      const otherDevices = omitBy(
        state.pairings,
        ({ device }) => device.peripheralId === payload.device.peripheralId,
      ) as Record<string, Pairing>;
      state.pairings = { ...otherDevices, [payload.sensorId]: payload };
    },
    linkChanged(
      state,
      {
        payload: { peripheralId, ...link },
      }: PayloadAction<LinkState & { peripheralId: string }>,
    ) {
      state.links[peripheralId] = {
        ...state.links[peripheralId],
        problem: undefined,
        ...link,
      };
    },
    // Batched, so that a burst of packets renders once.
    localReadingsChanged: {
      prepare: prepareAutoBatched<LocalReadings & { sensorId: string }>(),
      reducer(
        state,
        {
          payload: { sensorId, ...readings },
        }: PayloadAction<LocalReadings & { sensorId: string }>,
      ) {
        state.localReadings[sensorId] = readings;
      },
    },
    candidateChanged(
      state,
      { payload }: PayloadAction<SensorDevice | undefined>,
    ) {
      state.candidate = payload;
      state.candidateLatest = {};
    },
    candidateValuesChanged(state, { payload }: PayloadAction<LatestValues>) {
      state.candidateLatest = payload;
    },
    backlogCounted(state, { payload }: PayloadAction<number>) {
      state.backlogCount = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(orgClosed, () => initialState),
  selectors: {
    selectRadioState: (state) => state.radioState,
    selectPairings: (state) => state.pairings,
    selectLinks: (state) => state.links,
    selectLocalReadings: (state) => state.localReadings,
    selectCandidate: (state) => state.candidate,
    selectCandidateLatest: (state) => state.candidateLatest,
    selectCandidateLink: (state) =>
      state.links[state.candidate?.peripheralId ?? ""],
    selectSensorLink: (state, sensorId: string) =>
      state.links[state.pairings[sensorId]?.device.peripheralId ?? ""],
    selectBacklogCount: (state) => state.backlogCount,
  },
});

export const {
  radioStateChanged,
  pairingsRestored,
  pairingSaved,
  linkChanged,
  localReadingsChanged,
  candidateChanged,
  candidateValuesChanged,
  backlogCounted,
} = radioSlice.actions;
export const {
  selectRadioState,
  selectPairings,
  selectLinks,
  selectLocalReadings,
  selectCandidate,
  selectCandidateLatest,
  selectCandidateLink,
  selectSensorLink,
  selectBacklogCount,
} = radioSlice.selectors;
