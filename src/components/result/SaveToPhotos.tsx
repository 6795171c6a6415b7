import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';

import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Section } from '../Section';

export function SaveToPhotos({ save }: { save: () => Promise<void> }): ReactElement {
  const [isSaved, setSaved] = useState(false);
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
          onPress={isSaved ? undefined : () => run(() => save().then(() => setSaved(true)))}
        />
      </Section>
      {error && <Notice tone="danger" message={error} />}
    </>
  );
}
