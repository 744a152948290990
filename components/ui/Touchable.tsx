import { clsx } from "clsx";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

// NativeWind drops a style that is given as a function, so the type forbids one.
type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

export function Touchable({
  className,
  role = "button",
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      className={clsx("active:opacity-70", className)}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}
