import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { HistoryItem } from '@/jobs';

import { SwipeableRow } from './SwipeableRow';

// New entries arrive at the top and should be seen there.
const FOLLOW_TOP = { disabled: true };

export function HistoryList({
  items,
  onDelete,
}: {
  items: HistoryItem[];
  onDelete(item: HistoryItem): void;
}): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      contentInsetAdjustmentBehavior="automatic"
      maintainVisibleContentPosition={FOLLOW_TOP}
      // Without the key, an open Swipeable is recycled onto another row.
      renderItem={({ item }) => <SwipeableRow key={item.id} item={item} onDelete={() => onDelete(item)} />}
    />
  );
}
