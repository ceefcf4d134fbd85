import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ListCell } from '@/components/layout/list-cell';

import { GroupHeading } from './list-headings';

export interface Group<Item> {
  title: string;
  summary: string;
  items: Item[];
}

interface GroupedListProps<Item> {
  groups: Group<Item>[];
  keyOf(item: Item): string;
  renderRow(item: Item, group: Group<Item>): ReactElement;
}

/** A long list under headings. An empty group is left out. */
export function GroupedList<Item>({ groups, keyOf, renderRow }: GroupedListProps<Item>): ReactElement {
  const rows = groups.flatMap((group): { group: Group<Item>; item?: Item }[] =>
    group.items.length > 0 ? [{ group }, ...group.items.map((item) => ({ group, item }))] : [],
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={({ group, item }) => (item ? keyOf(item) : group.title)}
      getItemType={({ item }) => (item ? 'row' : 'heading')}
      renderItem={({ item: { group, item } }) =>
        item ? renderRow(item, group) : <GroupHeading title={group.title} summary={group.summary} />
      }
    />
  );
}
