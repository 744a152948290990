import type { SoundName } from "../sound/AlarmSound";

export type HapticPattern = SoundName | "success" | "error";

export interface Haptics {
  playPattern: (pattern: HapticPattern) => void;
}
