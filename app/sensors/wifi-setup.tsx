import { useEffect, useEffectEvent, useState } from "react";
import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { SignalBars } from "@/components/pairing/SignalBars";
import { WifiConnected } from "@/components/pairing/WifiConnected";
import { WifiProgress } from "@/components/pairing/WifiProgress";
import { Card } from "@/components/ui/Card";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { FormField } from "@/components/ui/FormField";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { PasswordField } from "@/components/ui/PasswordField";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Skeleton } from "@/components/ui/Skeleton";
import { SubmitBar } from "@/components/ui/SubmitBar";
import {
  wifiCredentialsSchema,
  type WifiSetupStep,
} from "@/domain/bluetooth/cloudLink";
import type { WifiNetwork } from "@/domain/bluetooth/improv";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { scanWifiNetworks, setUpWifi } from "@/store/radio/wifiThunks";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import type { ScreenProps } from "../navigation/routes";

export function WifiSetupScreen({
  navigation,
  route,
}: ScreenProps<"WifiSetup">) {
  const { sensorId } = route.params;
  const dispatch = useAppDispatch();
  const sensor = useAppSelector((state) => selectSensor(state, sensorId));
  const [networks, setNetworks] = useState<WifiNetwork[]>([]);
  const [reachedStep, setReachedStep] = useState<WifiSetupStep>("choosing");
  const scan = useAction(() =>
    dispatch(scanWifiNetworks(sensorId)).then(setNetworks),
  );
  const { control, setValue, setFocus, submit, isBusy, error } = useSchemaForm(
    wifiCredentialsSchema,
    { ssid: "", password: "" },
    (credentials) => dispatch(setUpWifi(sensorId, credentials, setReachedStep)),
  );
  const step = error ? "choosing" : reachedStep;

  const startScan = useEffectEvent(scan.run);
  useEffect(() => startScan(), []);

  function chooseNetwork({ ssid, isOpen }: WifiNetwork) {
    setValue("ssid", ssid, { shouldValidate: true });
    if (isOpen) setValue("password", "");
    else setFocus("password");
  }

  if (!sensor) return <MissingScreen noun="sensor" />;
  if (step === "connected") {
    return (
      <Screen caption={sensor.name} title="Wi-Fi set-up">
        <WifiConnected
          sensor={sensor}
          onStayConnected={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  return (
    <Screen
      caption={sensor.name}
      title="Wi-Fi set-up"
      actions={
        step === "choosing" && (
          <IconButton
            surface="header"
            icon="refresh"
            label="Scan again"
            onPress={scan.run}
          />
        )
      }
    >
      <ScrollBody>
        <WifiProgress step={step} />

        {step === "choosing" && (
          <>
            {scan.isBusy && networks.length === 0 && (
              <Skeleton count={1} height={160} />
            )}
            <ErrorMessage message={scan.error} />
            <Section title="Networks that the sensor sees">
              {networks.map((network) => (
                <ListRow
                  key={network.ssid}
                  icon={network.isOpen ? "wifi" : "wifi-lock"}
                  title={network.ssid}
                  trailing={<SignalBars rssi={network.rssi} />}
                  onPress={() => chooseNetwork(network)}
                />
              ))}
            </Section>
            <Card>
              <FormField
                control={control}
                name="ssid"
                label="Network name"
                autoCapitalize="none"
                autoCorrect={false}
              />
              <PasswordField
                control={control}
                name="password"
                label="Wi-Fi password"
                autoComplete="off"
                hint="Never stored on this phone. It crosses Bluetooth unencrypted, so someone nearby could overhear it."
                onSubmitEditing={submit}
              />
            </Card>
          </>
        )}
      </ScrollBody>
      <SubmitBar
        label={error ? "Try again" : "Connect"}
        error={error}
        isBusy={isBusy}
        onPress={submit}
      />
    </Screen>
  );
}
