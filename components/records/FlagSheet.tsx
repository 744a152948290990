import { Controller } from "react-hook-form";
import {
  FLAG_LABELS,
  flagFormSchema,
  type FlagKind,
} from "@/domain/features/flag";
import { useFlags } from "@/hooks/useRecords";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSheet } from "@/hooks/useSheet";
import { ChipGroup } from "../ui/ChipGroup";
import { FormField } from "../ui/FormField";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function FlagSheet({ featureId }: { featureId: string }) {
  const { closeSheet } = useSheet();
  const { canWithdraw, addFlag } = useFlags(featureId);
  const { control, submit, isBusy, error } = useSchemaForm(
    flagFormSchema,
    { kind: "unsafe", note: "" },
    (flag) => addFlag({ ...flag, targetId: featureId }).then(closeSheet),
  );
  const kinds: FlagKind[] = canWithdraw
    ? ["unsafe", "outdated", "withdrawn"]
    : ["unsafe", "outdated"];

  return (
    <Sheet
      title="Flag this drawing"
      error={error}
      action={{ label: "Add flag", onPress: submit, isBusy }}
    >
      <Text color="muted">
        Everyone who sees the drawing sees your flag.
        {canWithdraw &&
          " Withdrawing takes it off the map, and leaves it in the log."}
      </Text>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            label="Flag"
            choices={kinds.map((kind) => ({
              value: kind,
              label: FLAG_LABELS[kind],
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="What has changed?"
        multiline
      />
    </Sheet>
  );
}
