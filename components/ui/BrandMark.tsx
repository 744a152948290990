import Svg, { Path } from "react-native-svg";
import { BRAND_MARK_PATH } from "@/constants/brand";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export function BrandMark({ size, color }: { size: number; color: ColorName }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={BRAND_MARK_PATH} fill={usePalette()[color]} />
    </Svg>
  );
}
