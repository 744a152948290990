import { range } from "es-toolkit";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

export function Skeleton({
  count = 3,
  height = 76,
}: {
  count?: number;
  height?: number;
}) {
  const opacity = useSharedValue(0.9);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(0.4, { duration: 1000 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      style={animatedStyle}
    >
      <View className="gap-2">
        {range(count).map((index) => (
          <View
            key={index}
            className="rounded-card bg-line"
            style={{ height }}
          />
        ))}
      </View>
    </Animated.View>
  );
}
