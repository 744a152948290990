import { xor } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { SHARED_LAYER_LABELS } from "@/constants/sharedLayers";
import { SHARED_LAYERS, type SharedLayer } from "@/domain/orgs/collaboration";
import { orgCodeFormSchema } from "@/domain/orgs/orgCode";
import { useAction } from "@/hooks/useAction";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { useSheet } from "@/hooks/useSheet";
import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { CodeField } from "./CodeField";

function LayerChoice({
  layers,
  onChange,
}: {
  layers: SharedLayer[];
  onChange: (layers: SharedLayer[]) => void;
}) {
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted">
        Shared both ways
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {SHARED_LAYERS.map((layer) => (
          <Chip
            key={layer}
            role="checkbox"
            label={SHARED_LAYER_LABELS[layer]}
            isSelected={layers.includes(layer)}
            onPress={() => onChange(xor(layers, [layer]))}
          />
        ))}
      </View>
    </View>
  );
}

export function AddPartnerSheet() {
  const { api } = useServices();
  const { closeSheet } = useSheet();
  const [layers, setLayers] = useState<SharedLayer[]>([...SHARED_LAYERS]);
  const { control, submit, isBusy, error } = useSchemaForm(
    orgCodeFormSchema,
    { code: "" },
    ({ code }) =>
      api.call("requestCollaboration", { code, layers }).then(closeSheet),
  );
  return (
    <Sheet
      title="Add a partner"
      error={error}
      action={{
        label: "Send request",
        onPress: submit,
        isBusy,
        isDisabled: layers.length === 0,
      }}
    >
      <CodeField
        label="Their partner code"
        control={control}
        onSubmit={submit}
      />
      <LayerChoice layers={layers} onChange={setLayers} />
      <Text variant="detail" color="muted">
        Partners can only look. Members, thresholds and alerts are never shared.
      </Text>
    </Sheet>
  );
}

export function SharedLayersSheet({
  partnerOrgId,
  initialLayers,
}: {
  partnerOrgId: string;
  initialLayers: SharedLayer[];
}) {
  const { api } = useServices();
  const { closeSheet } = useSheet();
  const [layers, setLayers] = useState(initialLayers);
  const { run, isBusy, error } = useAction(() =>
    api.call("setSharedLayers", { partnerOrgId, layers }).then(closeSheet),
  );
  return (
    <Sheet
      title="Shared layers"
      error={error}
      action={{
        label: "Save",
        onPress: run,
        isBusy,
        isDisabled: layers.length === 0,
      }}
    >
      <LayerChoice layers={layers} onChange={setLayers} />
      <Text variant="detail" color="muted">
        A layer that you drop ends at once. One that you add waits for them to
        accept.
      </Text>
    </Sheet>
  );
}
