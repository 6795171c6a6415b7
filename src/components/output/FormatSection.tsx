import type { ReactElement } from 'react';

import { VIDEO_CODEC_LABELS, type PlanSummary, type Recipe } from '@/converter';
import { frameRateLabel, withChoices } from '@/forms';

import { Choice } from '../Choice';
import { Row } from '../Row';
import { Section } from '../Section';
import { ChoiceRow } from './ChoiceRow';
import { QualityRow } from './QualityRow';
import { ResolutionRow } from './ResolutionRow';
import { SoundRow, type SoundRowProps } from './SoundRow';

interface FormatSectionProps extends SoundRowProps {
  title?: string;
  /** Of the one file's plan: the rows then say what Auto comes to. */
  summary?: PlanSummary;
}

/** The format, and a row for each setting that it has. */
export function FormatSection({ title, summary, channels, ...props }: FormatSectionProps): ReactElement {
  const { form, recipe, controls, onChange } = props;
  const { formats, codecs, pictures, frameRates } = controls;
  const choose = (choices: Partial<Recipe>): void => onChange(withChoices(form, choices));
  const codec = recipe.videoCodec && VIDEO_CODEC_LABELS[recipe.videoCodec];
  const rates: Recipe['frameRate'][] = ['auto', 'original', ...frameRates];
  const shownRates = new Set([recipe.frameRate, summary?.frameRate ?? recipe.frameRate].map(frameRateLabel));

  return (
    <Section
      title={title}
      footer={
        codec && controls.lacksH264
          ? `This device can't encode H.264, so ${codec} is used. Older apps may not play it.`
          : undefined
      }
    >
      <Choice
        hideLabel
        label="Format"
        options={formats.map(({ id, label }) => ({ value: id, label }))}
        value={recipe.format}
        onChange={(format) => choose({ format })}
      />
      {codecs.length === 1 && <Row label="Codec" value={codec} />}
      {codecs.length > 1 && (
        <ChoiceRow
          label="Codec"
          options={codecs.map((value) => ({ value, label: VIDEO_CODEC_LABELS[value] }))}
          value={recipe.videoCodec}
          onChange={(videoCodec) => choose({ videoCodec })}
        />
      )}
      {pictures.length > 0 && <ResolutionRow {...props} planned={summary?.mayShrink ? undefined : summary?.size} />}
      {frameRates.length > 0 && (
        <ChoiceRow
          label="Frame rate"
          summary={[...shownRates].join(' · ')}
          options={rates.map((value) => ({ value, label: frameRateLabel(value) }))}
          value={recipe.frameRate}
          onChange={(frameRate) => choose({ frameRate })}
        />
      )}
      {controls.hasQuality && <QualityRow {...props} isCopy={summary?.isCopy} />}
      {controls.sampleRatesHz.length > 0 && <SoundRow {...props} channels={channels} />}
    </Section>
  );
}
