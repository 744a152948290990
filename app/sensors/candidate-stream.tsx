import { useState } from "react";
import { BluetoothPrompt } from "@/components/pairing/BluetoothPrompt";
import { AirCard, WindCard } from "@/components/sensors/ReadingCards";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { SubmitBar } from "@/components/ui/SubmitBar";
import {
  describeLockedStreaming,
  type SensorDevice,
} from "@/domain/bluetooth/profiles/registry";
import { getValuesSince } from "@/domain/readings/latestValues";
import { hasWeatherValue } from "@/domain/readings/reading";
import { getLiveTimeoutMs } from "@/domain/sensors/sensorStatus";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNow } from "@/hooks/useClock";
import {
  connectSensor,
  selectCandidateSensor,
} from "@/store/radio/pairingThunks";
import {
  selectCandidateLatest,
  selectCandidateLink,
  selectRadioState,
} from "@/store/radio/radioSlice";
import { NewSensorForm } from "./new-sensor-form";

/** The live values of the device being paired, and then its form. */
export function CandidateStream({
  device,
  onPaired,
}: {
  device: SensorDevice;
  onPaired: (sensorId: string) => void;
}) {
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectCandidateLink);
  const knownSensor = useAppSelector(selectCandidateSensor);
  const radioState = useAppSelector(selectRadioState);
  const values = getValuesSince(
    useAppSelector(selectCandidateLatest),
    useNow() - getLiveTimeoutMs(device.profileId),
  );
  const [isNaming, setIsNaming] = useState(false);
  const isLive = link?.isConnected === true && hasWeatherValue(values);

  function connectAs(sensorId: string) {
    dispatch(connectSensor(sensorId, device));
    onPaired(sensorId);
  }

  if (isNaming)
    return (
      <NewSensorForm
        hasHardwareId={link?.hardwareId !== undefined}
        onCreated={onPaired}
        onMatched={connectAs}
      />
    );
  if (radioState === "off" || radioState === "denied")
    return <BluetoothPrompt state={radioState} />;
  return (
    <>
      <ScrollBody>
        {isLive ? (
          <>
            <Notice
              icon="bluetooth-connect"
              message={`Live. ${describeLockedStreaming(link.streamsWhenLocked ?? false)}`}
            />
            <WindCard values={values} />
            <AirCard values={values} profileId={device.profileId} />
          </>
        ) : (
          <>
            <Notice
              tone="neutral"
              icon="bluetooth"
              message={
                link?.isConnected
                  ? "Connected. Waiting for a reading…"
                  : "Connecting. Stay close to the sensor…"
              }
            />
            <Skeleton count={2} height={148} />
          </>
        )}
        {knownSensor && (
          <Notice
            message={`Your crew knows this sensor as ${knownSensor.name}. Its place and thresholds stay as they are.`}
          />
        )}
      </ScrollBody>
      <SubmitBar
        label={knownSensor ? "Connect this phone" : "Continue"}
        isDisabled={!isLive}
        error={link?.problem}
        onPress={() =>
          knownSensor ? connectAs(knownSensor.id) : setIsNaming(true)
        }
      />
    </>
  );
}
