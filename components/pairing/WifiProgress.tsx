import StepIndicator from "react-native-step-indicator";
import { FONT_FAMILIES } from "@/constants/theme";
import type { WifiSetupStep } from "@/domain/bluetooth/cloudLink";
import { usePalette } from "@/hooks/usePalette";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const STAGE_LABELS = ["Network", "Send", "Join", "Cloud"];

const STEP_DETAILS: Record<
  WifiSetupStep,
  { stageIndex: number; message: string }
> = {
  choosing: { stageIndex: 0, message: "Choose a network that has internet." },
  authorizing: { stageIndex: 1, message: "Press the button on the sensor." },
  sending: { stageIndex: 1, message: "Sending the settings to the sensor…" },
  joining: {
    stageIndex: 2,
    message: "The sensor is joining. This can take a minute.",
  },
  reachingCloud: {
    stageIndex: 3,
    message: "Joined. Waiting for its first reading…",
  },
  connected: { stageIndex: 4, message: "All steps are done." },
};

export function WifiProgress({ step }: { step: WifiSetupStep }) {
  const { live, line, card, muted, text } = usePalette();
  const { stageIndex, message } = STEP_DETAILS[step];
  return (
    <Card>
      <StepIndicator
        stepCount={STAGE_LABELS.length}
        labels={STAGE_LABELS}
        currentPosition={stageIndex}
        renderStepIndicator={({ position, stepStatus }) =>
          stepStatus === "finished" ? (
            <Icon name="check" size={18} color="card" />
          ) : (
            <Text variant="detailStrong">{position + 1}</Text>
          )
        }
        customStyles={{
          stepIndicatorSize: 30,
          currentStepIndicatorSize: 36,
          separatorStrokeWidth: 2,
          currentStepStrokeWidth: 3,
          stepStrokeCurrentColor: live,
          separatorFinishedColor: live,
          separatorUnFinishedColor: line,
          stepIndicatorFinishedColor: live,
          stepIndicatorUnFinishedColor: line,
          stepIndicatorCurrentColor: card,
          labelColor: muted,
          currentStepLabelColor: text,
          labelSize: 13,
          labelFontFamily: FONT_FAMILIES.medium,
        }}
      />
      <Text
        aria-live="polite"
        variant="detail"
        color="muted"
        className="text-center"
      >
        {message}
      </Text>
    </Card>
  );
}
