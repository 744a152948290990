import { range } from "es-toolkit";
import { Image, View } from "react-native";
import { MAP_IMAGES } from "@/constants/map/mapImages";
import { MAP_COLORS } from "@/constants/theme";

const PATTERN_REPEAT_COUNT = 3;

/** One of the map's own images on a patch of map, for legends and lists. */
export function MapSymbol({ name }: { name: string }) {
  const isLinePattern = name.startsWith("line-");
  const size = isLinePattern ? 14 : 30;
  return (
    <View
      aria-hidden
      className="size-[42px] flex-row items-center justify-center overflow-hidden rounded-button"
      style={{ backgroundColor: MAP_COLORS.background }}
    >
      {range(isLinePattern ? PATTERN_REPEAT_COUNT : 1).map((index) => (
        <Image
          key={index}
          source={MAP_IMAGES[name]}
          resizeMode="contain"
          style={{ width: size, height: size }}
        />
      ))}
    </View>
  );
}
