import { FlashList } from "@shopify/flash-list";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const FLOATING_BUTTON_CLEARANCE = 96;

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

function Column({ children }: PropsWithChildren) {
  return (
    <View className="w-full max-w-column self-center px-4 pb-2">
      {children}
    </View>
  );
}

export function CardList<Item>({
  items,
  getKey,
  renderCard,
  emptyState,
  header,
}: CardListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <Column>{renderCard(item)}</Column>}
      ListHeaderComponent={header && <Column>{header}</Column>}
      ListEmptyComponent={<Column>{emptyState}</Column>}
      // A new row at the top must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: 16,
        paddingBottom: bottom + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
