import { useEffect } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScanList } from "@/components/pairing/ScanList";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { candidateChanged, selectCandidate } from "@/store/radio/radioSlice";
import type { ScreenProps } from "../navigation/routes";
import { CandidateStream } from "./candidate-stream";

export function PairSensorScreen({ navigation }: ScreenProps<"PairSensor">) {
  const dispatch = useAppDispatch();
  const candidate = useAppSelector(selectCandidate);

  useEffect(() => () => void dispatch(candidateChanged(undefined)), [dispatch]);

  if (!candidate) {
    return (
      <Screen caption="Pair sensor" title="Sensors nearby">
        <ScrollBody>
          <ScanList onSelect={(device) => dispatch(candidateChanged(device))} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      caption="Pair sensor"
      title={candidate.name}
      leading={
        <IconButton
          surface="header"
          icon="arrow-left"
          label="Back"
          onPress={() => dispatch(candidateChanged(undefined))}
        />
      }
    >
      <CandidateStream
        device={candidate}
        onPaired={(sensorId) =>
          navigation.replace("SensorPaired", { sensorId })
        }
      />
    </Screen>
  );
}
