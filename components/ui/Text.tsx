import { clsx } from "clsx";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

const VARIANT_CLASSES = {
  caption:
    "font-semibold text-[11px] uppercase leading-[15px] tracking-[0.8px]",
  tab: "font-semibold text-[11px] leading-[15px]",
  small: "font-regular text-[13px] leading-[18px]",
  detail: "font-regular text-[14px] leading-[20px]",
  detailStrong: "font-semibold text-[14px] leading-[20px]",
  body: "font-regular text-[16px] leading-[23px]",
  strong: "font-semibold text-[16px] leading-[22px]",
  title: "font-bold text-[19px] leading-[25px]",
  value: "font-bold text-[24px] leading-[30px]",
  display: "font-bold text-[32px] leading-[39px]",
  hero: "font-bold text-[48px] leading-[54px]",
};

type TextVariant = keyof typeof VARIANT_CLASSES;

const LARGE_VARIANTS: TextVariant[] = ["value", "display", "hero"];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color = "text",
  className,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  const isLarge = LARGE_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge || variant === "tab" ? 1.2 : 1.6}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[
        {
          color: palette[color],
          fontVariant: isLarge ? ["tabular-nums"] : undefined,
        },
        style,
      ]}
      {...props}
    />
  );
}
