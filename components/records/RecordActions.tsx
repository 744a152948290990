import { View } from "react-native";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/ConfirmSheet";

/** Edit and Delete, for a record's author. */
export function RecordActions({
  title,
  onEdit,
  onDelete,
}: {
  title: string;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}) {
  const confirm = useConfirm();
  const confirmDeletion = () =>
    confirm({
      title: `Delete this ${title.toLowerCase()}?`,
      message: "It disappears from everyone's map. This cannot be undone.",
      confirmLabel: "Delete",
      onConfirm: onDelete,
    });
  return (
    <View className="flex-row gap-2">
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="secondary"
        onPress={confirmDeletion}
        className="flex-1"
      />
      <Button
        label="Edit"
        icon="pencil-outline"
        onPress={onEdit}
        className="flex-1"
      />
    </View>
  );
}
