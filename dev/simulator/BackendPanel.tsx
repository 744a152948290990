import { capitalize, xor } from "es-toolkit";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { OVERLAY_DESCRIPTIONS } from "@/constants/overlayLayers";
import { logError } from "@/domain/errors";
import { OVERLAY_LAYERS } from "@/domain/overlays/overlay";
import { STAND_IN_URL } from "@/test/emulator/addresses";
import {
  backendControlsSchema,
  type BackendControls,
} from "../backend/controls";
import { fetchWithoutSignal } from "../standIns/BrowserSignal";

const FEED_CHOICES = backendControlsSchema.shape.wifiFeed
  .unwrap()
  .options.map((value) => ({ value, label: capitalize(value) }));

async function requestControls(
  controls?: BackendControls,
): Promise<BackendControls> {
  const response = await fetchWithoutSignal(
    `${STAND_IN_URL}/controls`,
    controls && { method: "POST", body: JSON.stringify(controls) },
  );
  return backendControlsSchema.parse(await response.json());
}

export function BackendPanel() {
  const [controls, setControls] = useState(backendControlsSchema.parse({}));
  const updateControls = (changes: Partial<BackendControls>) =>
    void requestControls({ ...controls, ...changes }).then(
      setControls,
      logError,
    );
  useEffect(() => void requestControls().then(setControls, logError), []);

  return (
    <Section title="The server's world">
      <View className="gap-3">
        <ChipGroup
          label="Seeded Wi-Fi sensors"
          choices={FEED_CHOICES}
          value={controls.wifiFeed}
          onChange={(wifiFeed) => updateControls({ wifiFeed })}
        />
        <Text variant="caption" color="muted">
          Failing providers
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {OVERLAY_LAYERS.map((layer) => (
            <Chip
              key={layer}
              role="checkbox"
              label={OVERLAY_DESCRIPTIONS[layer].label}
              isSelected={controls.failingLayers.includes(layer)}
              onPress={() =>
                updateControls({
                  failingLayers: xor(controls.failingLayers, [layer]),
                })
              }
            />
          ))}
        </View>
      </View>
    </Section>
  );
}
