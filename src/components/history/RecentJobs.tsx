import type { ReactElement } from 'react';

import { historyOf, useJobs } from '@/jobs';

import { Section } from '../Section';
import { HistoryRow, openItem } from './HistoryRow';

const COUNT = 5;

export function RecentJobs(): ReactElement | null {
  const items = historyOf(useJobs());
  if (items.length === 0) return null;
  return (
    <Section title="Recent">
      {items.slice(0, COUNT).map((item) => (
        <HistoryRow key={item.id} item={item} onPress={() => openItem(item)} />
      ))}
    </Section>
  );
}
