import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function DayStepper({
  label,
  ts,
  maxTs,
  onChange,
}: {
  label: string;
  ts: number;
  maxTs: number;
  onChange: (ts: number) => void;
}) {
  const nextTs = addDays(ts, 1).getTime();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong">{format(ts, "EEE d MMM yyyy")}</Text>
      </View>
      <Button
        isIconOnly
        label={`${label}: earlier`}
        icon="chevron-left"
        variant="secondary"
        onPress={() => onChange(addDays(ts, -1).getTime())}
      />
      <Button
        isIconOnly
        label={`${label}: later`}
        icon="chevron-right"
        variant="secondary"
        isDisabled={nextTs > maxTs}
        onPress={() => onChange(nextTs)}
      />
    </View>
  );
}
