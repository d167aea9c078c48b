import { FlashList } from "@shopify/flash-list";
import type { FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { size, space } from "../theme/metrics";

const CARD_MARGIN = space.md / 2;

interface CardListProps<Card> extends Omit<FlashListProps<Card>, "renderItem" | "numColumns"> {
  /** The list has as many columns as fit cards of this width, margins included. */
  minCardWidth: number;
  renderCard: (card: Card) => ReactNode;
}

/** A virtualized list of cards inside the page margin. */
export function CardList<Card>({
  minCardWidth,
  renderCard,
  ...listProps
}: CardListProps<Card>): ReactNode {
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / minCardWidth));
  return (
    <FlashList
      numColumns={columnCount}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.sm },
  content: {
    paddingHorizontal: space.page - CARD_MARGIN,
    paddingBottom: size.floatingControlsInset,
  },
  card: { paddingHorizontal: CARD_MARGIN, paddingTop: space.sm, paddingBottom: space.lg },
});
