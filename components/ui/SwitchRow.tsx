import { clsx } from "clsx";
import { View } from "react-native";
import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Omit<ListRowProps, "trailing" | "onPress"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because a platform switch is too small for gloves. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...row
}: SwitchRowProps) {
  const track = (
    <View
      className={clsx(
        "h-7 w-12 justify-center rounded-full border-2 px-0.5",
        isOn ? "items-end border-live bg-live" : "items-start border-muted",
        isDisabled && "opacity-50",
      )}
    >
      <View
        className={clsx("size-5 rounded-full", isOn ? "bg-card" : "bg-muted")}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}
