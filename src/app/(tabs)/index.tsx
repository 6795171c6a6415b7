import type { ReactElement } from 'react';

import { RecentJobs } from '@/components/history/RecentJobs';
import { ImportSection } from '@/components/home/ImportSection';
import { Screen } from '@/components/Screen';

export default function HomeRoute(): ReactElement {
  return (
    <Screen title="Converter">
      <ImportSection />
      <RecentJobs />
    </Screen>
  );
}
