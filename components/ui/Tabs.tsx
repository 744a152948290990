import { useState } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import type { Choice } from "./ChipGroup";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SURFACE_COLORS = {
  header: {
    selected: "onChrome",
    unselected: "onChromeMuted",
    underline: "chromeAccent",
  },
  card: { selected: "text", unselected: "muted", underline: "accent" },
} as const;

const TAB_PADDING = 10;

function Underline({
  x,
  width,
  color,
}: {
  x: number;
  width: number;
  color: string;
}) {
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + TAB_PADDING, { duration: MOTION_DURATION_MS }),
    width: withTiming(width - 2 * TAB_PADDING, {
      duration: MOTION_DURATION_MS,
    }),
  }));
  return (
    <Animated.View
      style={[
        { position: "absolute", bottom: 0, height: 3, backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

interface TabsProps<Value extends string> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  surface?: keyof typeof SURFACE_COLORS;
}

export function Tabs<Value extends string>({
  choices,
  value,
  onChange,
  surface = "header",
}: TabsProps<Value>) {
  const colors = SURFACE_COLORS[surface];
  const palette = usePalette();
  const [widths, setWidths] = useState<Partial<Record<Value, number>>>({});
  const selectedIndex = choices.findIndex((choice) => choice.value === value);
  const x = choices
    .slice(0, selectedIndex)
    .reduce((total, choice) => total + (widths[choice.value] ?? 0), 0);
  const width = widths[value];

  return (
    <View
      role="tablist"
      className="flex-row"
      style={{ marginHorizontal: -TAB_PADDING }}
    >
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="tab"
          aria-selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 &&
            setWidths((known) => ({ ...known, [choice.value]: layout.width }))
          }
          className="min-h-12 min-w-12 shrink items-center justify-center"
          style={{ paddingHorizontal: TAB_PADDING }}
        >
          <Text
            variant="detailStrong"
            color={choice.value === value ? colors.selected : colors.unselected}
            numberOfLines={1}
          >
            {choice.label}
          </Text>
        </Touchable>
      ))}
      {width !== undefined && (
        <Underline x={x} width={width} color={palette[colors.underline]} />
      )}
    </View>
  );
}
