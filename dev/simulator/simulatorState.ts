import { pick } from "es-toolkit";
import { useSyncExternalStore } from "react";
import type { RadioState } from "@/domain/bluetooth/gatt";
import { createEmitter } from "@/domain/emitter";
import type { ReadingValues } from "@/domain/readings/reading";

export type WeatherScript =
  "calm" | "drying" | "gustFront" | "smoke" | "manual" | "file" | "frozen";

export interface TrayItem {
  id: string;
  title: string;
  body: string;
  onPress: () => void;
}

export interface SimulatorState {
  signal: "online" | "offline" | "deadLink";
  radioState: RadioState;
  isInRange: boolean;
  location: "granted" | "denied" | "noFix";
  areNotificationsAllowed: boolean;
  isLocked: boolean;
  clockSkewMs: number;
  script: WeatherScript;
  scriptStartedAt: number;
  manualValues: ReadingValues;
  /** What the phone's system would show. */
  tray: TrayItem[];
  lastHaptic?: string;
  isScreenAwake?: boolean;
  isServiceRunning?: boolean;
}

const STORAGE_KEY = "simulator";

/** The phone's surroundings outlast a reload, which stands for restarting the app. */
const PERSISTED_KEYS = [
  "signal",
  "radioState",
  "isInRange",
  "location",
  "areNotificationsAllowed",
  "clockSkewMs",
] as const;

const changes = createEmitter();

let state: SimulatorState = {
  signal: "online",
  radioState: "ready",
  isInRange: true,
  location: "granted",
  areNotificationsAllowed: true,
  isLocked: false,
  clockSkewMs: 0,
  script: "calm",
  scriptStartedAt: Date.now(),
  manualValues: {
    windSpeedMs: 4,
    windDirDeg: 225,
    tempC: 30,
    rhPct: 28,
    pm25: 22,
    pm10: 35,
  },
  tray: [],
  ...(JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? "{}",
  ) as Partial<SimulatorState>),
};

export const getSimulatorState = () => state;

export function updateSimulator(update: Partial<SimulatorState>): void {
  state = { ...state, ...update };
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(pick(state, PERSISTED_KEYS)),
  );
  changes.emit();
}

/** Calls `listener` with the value at once, and again when it changes. */
export function watchSimulator<Key extends keyof SimulatorState>(
  key: Key,
  listener: (value: SimulatorState[Key]) => void,
) {
  let value = state[key];
  listener(value);
  return changes.subscribe(() => {
    if (state[key] === value) return;
    value = state[key];
    listener(value);
  });
}

export function useSimulatorState(): SimulatorState {
  return useSyncExternalStore(changes.subscribe, getSimulatorState);
}

export function setTrayItem(id: string, item?: Omit<TrayItem, "id">): void {
  const otherItems = state.tray.filter((existing) => existing.id !== id);
  updateSimulator({
    tray: item ? [{ ...item, id }, ...otherItems].slice(0, 5) : otherItems,
  });
}
