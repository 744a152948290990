import { clsx } from "clsx";
import type { IconName } from "@/constants/icons";
import { SHADOWS } from "@/constants/tones";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const SURFACE_CLASSES = {
  header: "size-12 rounded-full bg-chrome-raised",
  card: "size-12",
  map: "size-14 rounded-card bg-card",
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  surface?: keyof typeof SURFACE_CLASSES;
}

export function IconButton({
  icon,
  label,
  onPress,
  surface = "card",
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={clsx("items-center justify-center", SURFACE_CLASSES[surface])}
      style={surface === "map" && SHADOWS.floating}
    >
      <Icon
        name={icon}
        size={24}
        color={surface === "header" ? "onChrome" : "text"}
      />
    </Touchable>
  );
}
