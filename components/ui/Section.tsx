import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { Text } from "./Text";

/** A captioned card whose children are divided by lines. Renders nothing without children. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          color="muted"
          className="px-1 pt-2"
        >
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
