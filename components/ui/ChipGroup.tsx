import { ScrollView, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { Chip } from "./Chip";
import { Text } from "./Text";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One scrolling line without the caption, for panels over the map. */
  isCompact?: boolean;
}

export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  isCompact,
}: ChipGroupProps<Value>) {
  const chips = choices.map((choice) => (
    <Chip
      key={String(choice.value)}
      label={choice.label}
      icon={choice.icon}
      isSelected={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {isCompact ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {chips}
        </ScrollView>
      ) : (
        <>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <View className="flex-row flex-wrap gap-2">{chips}</View>
        </>
      )}
    </View>
  );
}
