import type { Tone } from "@/constants/tones";
import { FLAG_LABELS, type FlagKind } from "@/domain/features/flag";
import { Pill } from "../ui/Pill";

const FLAG_TONES: Record<FlagKind, Tone> = {
  withdrawn: "neutral",
  unsafe: "emergency",
  outdated: "warning",
};

export function FlagPill({ kind }: { kind: FlagKind }) {
  return <Pill label={FLAG_LABELS[kind]} tone={FLAG_TONES[kind]} icon="flag" />;
}
