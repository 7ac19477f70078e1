import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { ListScreen, type ListScreenProps } from './Screen';
import { SectionHeader } from './Section';
import { Text } from './Text';
import { SPACING } from './tokens';

interface ListSection<Item> {
  /** Unique within the list. */
  title: string;
  items: readonly Item[];
  /** Shown when `items` is empty. Without it, an empty section is omitted. */
  emptyMessage?: string;
}

interface ItemPosition {
  isFirst: boolean;
  isLast: boolean;
}

type Cell<Item> = { key: string } & (
  | { kind: 'header'; text: string }
  | { kind: 'emptyMessage'; text: string }
  | { kind: 'item'; item: Item; position: ItemPosition }
);

function listCells<Item extends { id: string }>(section: ListSection<Item>): Cell<Item>[] {
  const { title, items, emptyMessage } = section;
  const header: Cell<Item> = { kind: 'header', key: `header:${title}`, text: title };
  if (items.length === 0) {
    return emptyMessage
      ? [header, { kind: 'emptyMessage', key: `emptyMessage:${title}`, text: emptyMessage }]
      : [];
  }
  const itemCells = items.map((item, index): Cell<Item> => {
    const position = { isFirst: index === 0, isLast: index === items.length - 1 };
    return { kind: 'item', key: item.id, item, position };
  });
  return [header, ...itemCells];
}

interface SectionListScreenProps<Item> extends Omit<ListScreenProps<Item>, 'list'> {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item, position: ItemPosition) => ReactElement;
  onEndReached: () => void;
}

/** A virtualized list with section headers. Shows `emptyState` when no section has an item. */
export function SectionListScreen<Item extends { id: string }>({
  sections,
  renderItem,
  onEndReached,
  ...props
}: SectionListScreenProps<Item>): ReactElement {
  const renderCell = ({ item: cell, index }: { item: Cell<Item>; index: number }) => {
    switch (cell.kind) {
      case 'header':
        return (
          <View style={index > 0 && { paddingTop: SPACING.md }}>
            <SectionHeader title={cell.text} />
          </View>
        );
      case 'emptyMessage':
        return (
          <Card>
            <Text color="textSecondary">{cell.text}</Text>
          </Card>
        );
      case 'item':
        return renderItem(cell.item, cell.position);
    }
  };
  const hasItems = sections.some(({ items }) => items.length > 0);
  return (
    <ListScreen
      {...props}
      list={{
        data: hasItems ? sections.flatMap(listCells) : [],
        renderItem: renderCell,
        keyExtractor: ({ key }) => key,
        getItemType: ({ kind }) => kind,
        onEndReached,
      }}
    />
  );
}
