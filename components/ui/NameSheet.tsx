import { nameFormSchema } from "@/domain/schemas";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSheet } from "@/hooks/useSheet";
import { FormField } from "./FormField";
import { Sheet } from "./Sheet";

interface NameSheetProps {
  title: string;
  initialName: string;
  submitLabel?: string;
  onSubmit: (name: string) => Promise<unknown>;
}

export function NameSheet({
  title,
  initialName,
  submitLabel = "Save",
  onSubmit,
}: NameSheetProps) {
  const { closeSheet } = useSheet();
  const { control, submit, isBusy, error } = useSchemaForm(
    nameFormSchema,
    { name: initialName },
    ({ name }) => onSubmit(name).then(closeSheet),
  );
  return (
    <Sheet
      title={title}
      error={error}
      action={{ label: submitLabel, onPress: submit, isBusy }}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
