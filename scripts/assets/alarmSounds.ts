import { WaveFile } from "wavefile";
import type { SoundName } from "@/services/sound/AlarmSound";

const SAMPLE_RATE_HZ = 22_050;
const FADE_SECONDS = 0.008;
const PEAK_AMPLITUDE = 30_000;

/** A frequency of 0 is a rest. */
type Note = [seconds: number, startHz: number, endHz?: number];

const repeatNotes = (count: number, notes: Note[]) =>
  Array.from({ length: count }, () => notes).flat();

/** They differ in rhythm, so that they can be told apart beside a saw or a pump. */
const SCORES: Record<SoundName, Note[]> = {
  tone: [[0.35, 1320]],
  warning: [
    [0.45, 1175],
    [0.15, 0],
    [0.7, 880],
  ],
  critical: repeatNotes(4, [
    ...repeatNotes(3, [
      [0.17, 1760],
      [0.09, 0],
    ]),
    [0.72, 0],
  ]),
  emergency: repeatNotes(24, [[0.25, 1100, 2900]]),
};

function synthesizeNote([seconds, startHz, endHz = startHz]: Note): number[] {
  return Array.from(
    { length: Math.round(seconds * SAMPLE_RATE_HZ) },
    (_sample, index) => {
      const time = index / SAMPLE_RATE_HZ;
      const phase =
        2 *
        Math.PI *
        (startHz + ((endHz - startHz) * time) / (2 * seconds)) *
        time;
      const envelope = Math.min(
        1,
        time / FADE_SECONDS,
        (seconds - time) / FADE_SECONDS,
      );
      // The third harmonic makes a small speaker carry further.
      return Math.round(
        PEAK_AMPLITUDE * envelope * (Math.sin(phase) + Math.sin(3 * phase) / 3),
      );
    },
  );
}

export function buildAlarmSounds(): [name: string, wav: Uint8Array][] {
  return Object.entries(SCORES).map(([name, notes]) => {
    const file = new WaveFile();
    file.fromScratch(1, SAMPLE_RATE_HZ, "16", notes.flatMap(synthesizeNote));
    return [name, file.toBuffer()];
  });
}
