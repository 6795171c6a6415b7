import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FILE_GONE } from '@/jobs';

import { Button } from './Button';
import { Screen } from './Screen';
import { StatusView } from './StatusView';

export function MissingJob(): ReactElement {
  return (
    <Screen>
      <StatusView icon="document-outline" title={FILE_GONE} message="Pick the original to convert it again.">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </StatusView>
    </Screen>
  );
}
