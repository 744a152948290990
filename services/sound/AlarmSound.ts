import type { AlertLevel } from "@/domain/alerts/levels";

export type SoundName = AlertLevel | "tone";

/** No method throws: a sound that fails must not stop the banner. */
export interface AlarmSound {
  playOnce: (name: SoundName) => void;
  /** Loops `level`, or nothing. Calling it again resumes a loop that the system interrupted. */
  setLoop: (level: AlertLevel | undefined) => void;
  stopAll: () => void;
}
