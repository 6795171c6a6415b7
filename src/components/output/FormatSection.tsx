import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  availableCodecs,
  availableFormats,
  formatOf,
  listedUnder,
  VIDEO_CODEC_LABELS,
  type Capabilities,
  type FormatId,
} from '@/converter';
import type { OutputFormState } from '@/hooks/use-output-form';
import { spacing } from '@/theme';

import { Choice } from '../Choice';
import { Row } from '../Row';
import { Section } from '../Section';

interface FormatSectionProps extends OutputFormState {
  capabilities: Capabilities;
  /** The plan line, for a format with no Target size field to put it under. */
  plan: ReactNode;
}

export function FormatSection({ source, form, change, capabilities, plan }: FormatSectionProps): ReactElement {
  const format = formatOf(form.format);
  const codecs = availableCodecs(format, capabilities);

  function chooseFormat(id: FormatId): void {
    const next = availableCodecs(formatOf(id), capabilities);
    change({ format: id, videoCodec: next.find((codec) => codec === form.videoCodec) ?? next[0] });
  }

  let note: string | undefined;
  if (format.kind === 'video' && !capabilities.videoEncoders.h264 && form.videoCodec) {
    note = `This device can't encode H.264, so ${VIDEO_CODEC_LABELS[form.videoCodec]} is used. Older apps may not play it.`;
  }
  if (format.kind === 'image' && source.image?.hasAlpha && !format.keepsAlpha) note = 'Transparent areas become white.';

  return (
    <Section title="Format" footer={note}>
      <Choice
        hideLabel
        label="Format"
        options={availableFormats(listedUnder(format), capabilities).map(({ id, label }) => ({ value: id, label }))}
        value={form.format}
        onChange={chooseFormat}
      />
      {codecs.length === 1 && <Row label="Codec" value={VIDEO_CODEC_LABELS[codecs[0]]} />}
      {codecs.length > 1 && (
        <Choice
          label="Codec"
          options={codecs.map((codec) => ({ value: codec, label: VIDEO_CODEC_LABELS[codec] }))}
          value={form.videoCodec}
          onChange={(videoCodec) => change({ videoCodec })}
        />
      )}
      {plan ? <View style={{ padding: spacing.lg }}>{plan}</View> : null}
    </Section>
  );
}
