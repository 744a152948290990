import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MAP_COLORS } from "@/constants/theme";

const CROSSHAIR_PATH = "M0-22V-7M0 7V22M-22 0H-7M7 0H22M0 0h.01";

export function Crosshair() {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center"
    >
      <Svg width={52} height={52} viewBox="-26 -26 52 52">
        <Path
          d={CROSSHAIR_PATH}
          stroke={MAP_COLORS.outline}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={MAP_COLORS.foreground}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
