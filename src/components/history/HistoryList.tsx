import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { ConversionJob } from '@/converter';

import { SwipeableJobRow } from './SwipeableJobRow';

// New entries arrive at the top and should be seen there.
const FOLLOW_TOP = { disabled: true };

export function HistoryList({ jobs, onDelete }: { jobs: ConversionJob[]; onDelete(id: string): void }): ReactElement {
  return (
    <FlashList
      data={jobs}
      keyExtractor={(job) => job.id}
      contentInsetAdjustmentBehavior="automatic"
      maintainVisibleContentPosition={FOLLOW_TOP}
      // Without the key, an open Swipeable is recycled onto another row.
      renderItem={({ item }) => <SwipeableJobRow key={item.id} job={item} onDelete={() => onDelete(item.id)} />}
    />
  );
}
