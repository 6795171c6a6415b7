import type { ReactElement } from 'react';

import { availableFormats, FORMATS, type OutputKind } from '@/converter';
import { useCapabilities } from '@/hooks/use-capabilities';
import type { Settings } from '@/stores/settings';

import { Choice } from '../Choice';
import { Section } from '../Section';

const KINDS: { kind: OutputKind; label: string }[] = [
  { kind: 'image', label: 'Photos' },
  { kind: 'video', label: 'Videos' },
  { kind: 'audio', label: 'Audio' },
];

interface DefaultFormatsProps {
  value: Settings['defaultFormats'];
  onChange: (value: Settings['defaultFormats']) => void;
}

export function DefaultFormats({ value, onChange }: DefaultFormatsProps): ReactElement {
  const { capabilities } = useCapabilities();
  return (
    <Section title="Default formats">
      {KINDS.map(({ kind, label }) => {
        const formats = capabilities ? availableFormats(kind, capabilities) : FORMATS.filter((f) => f.kind === kind);
        return (
          <Choice
            key={kind}
            label={label}
            options={formats.map((format) => ({ value: format.id, label: format.label }))}
            value={value[kind]}
            onChange={(id) => onChange({ ...value, [kind]: id })}
          />
        );
      })}
    </Section>
  );
}
