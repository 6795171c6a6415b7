import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';
import type { PhotoSaver } from '@/platform/types';

import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { PhotoAccessNotice } from '../PhotoAccessNotice';
import { Row } from '../Row';
import { Section } from '../Section';

type Outcome = Awaited<ReturnType<PhotoSaver>>;

export function SaveToPhotos({ save }: { save: () => Promise<Outcome> }): ReactElement {
  const [outcome, setOutcome] = useState<Outcome>();
  const isSaved = outcome === 'saved';
  const { busy, error, run } = useAction();
  return (
    <>
      <Section>
        <Row
          label={isSaved ? 'Saved to Photos' : 'Save to Photos'}
          icon="images"
          tint="blue"
          trailing={isSaved ? <Icon name="checkmark" tone="success" /> : null}
          disabled={busy}
          onPress={isSaved ? undefined : () => run(() => save().then(setOutcome))}
        />
      </Section>
      {error && <Notice tone="danger" message={error} />}
      {!error && outcome === 'denied' && <PhotoAccessNotice message="To save here, allow this app to add to Photos." />}
    </>
  );
}
