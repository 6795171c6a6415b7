import type { ReactElement } from 'react';

import {
  availableCodecs,
  availableFormats,
  formatOf,
  VIDEO_CODEC_LABELS,
  type Capabilities,
  type FormatId,
} from '@/converter';
import type { OutputFormState } from '@/hooks/use-output-form';

import { Choice } from '../Choice';
import { Section } from '../Section';

interface FormatSectionProps extends OutputFormState {
  capabilities: Capabilities;
}

export function FormatSection({ source, form, change, capabilities }: FormatSectionProps): ReactElement {
  const format = formatOf(form.format);
  const codecs = availableCodecs(format, capabilities);

  function chooseFormat(id: FormatId): void {
    const next = availableCodecs(formatOf(id), capabilities);
    change({ format: id, videoCodec: next.find((codec) => codec === form.videoCodec) ?? next[0] });
  }

  let note: string | undefined;
  if (format.kind === 'video' && !capabilities.videoEncoders.h264) note = "This device can't encode H.264.";
  if (format.kind === 'image' && source.image?.hasAlpha && !format.keepsAlpha) note = 'Transparent areas become white.';

  return (
    <Section title="Format" footer={note}>
      <Choice
        hideLabel
        label="Format"
        options={availableFormats(format.kind, capabilities).map(({ id, label }) => ({ value: id, label }))}
        value={form.format}
        onChange={chooseFormat}
      />
      {codecs.length > 0 && (
        <Choice
          label="Codec"
          options={codecs.map((codec) => ({ value: codec, label: VIDEO_CODEC_LABELS[codec] }))}
          value={form.videoCodec}
          onChange={(videoCodec) => change({ videoCodec })}
        />
      )}
    </Section>
  );
}
