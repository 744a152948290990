import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function FooterLink({
  prompt,
  label,
  onPress,
}: {
  prompt: string;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-12 items-center justify-center"
    >
      <Text variant="detail" color="muted">
        {prompt}{" "}
        <Text variant="detailStrong" color="accent">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}
