import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_EDITS, outputKindOf, type BatchForecast, type BatchLimit, type SourceMedia } from '@/converter';
import { limitsBelow, reachOf, withTargetText, type SizeLimit } from '@/forms';
import type { BatchForm } from '@/hooks/batch/use-batch-form';
import { countFiles } from '@/jobs';
import { useBatchDraft } from '@/stores/batch-draft';
import { sum } from '@/utils/numbers';
import { formatBytes } from '@/utils/units';

import { Chip } from '../Chip';
import { Label } from '../Label';
import { SizeSection } from '../output/SizeSection';

const LIMIT_CHIPS = [
  { kind: 'target', label: 'Target size', detail: 'for each file' },
  { kind: 'total', label: 'Fit all in', detail: 'one total' },
] as const;

const outlookOf = ({ problem, estimatedBytes }: BatchForecast): string | undefined =>
  problem ? undefined : `~${formatBytes(Number(estimatedBytes.toPrecision(2)))}`;

function limitsFor(kind: BatchLimit['kind'], sources: SourceMedia[], { files }: BatchForecast): SizeLimit[] {
  const sizes = files.map(({ plan }, index) => reachOf(sources[index].sizeBytes, plan?.summary));
  if (kind === 'total') return limitsBelow(sum(sizes), 'video');
  const largest = Math.max(...sizes);
  return limitsBelow(largest, outputKindOf(sources[sizes.indexOf(largest)], NO_EDITS));
}

function promiseOf(limit: BatchLimit | undefined, { estimatedBytes }: BatchForecast): string {
  if (!limit) return `About ${formatBytes(Number(estimatedBytes.toPrecision(2)))} in all.`;
  return `${limit.kind === 'total' ? 'Together they' : 'Each file'} will be at most ${formatBytes(limit.bytes)}.`;
}

/** Each notice and refusal once, with the number of files that it is about. */
function remarksOf({ files }: BatchForecast): string[] {
  const messages = files.flatMap(({ plan, refusal }) =>
    (plan ? plan.notices : [refusal]).map(({ message }) => message),
  );
  return [...new Set(messages)].map(
    (message) => `${countFiles(messages.filter((each) => each === message).length)}: ${message}`,
  );
}

export function BatchSizeSection({ shared, recipe, chosen, bySize }: BatchForm): ReactElement {
  const { sources, limitKind, setLimitKind } = useBatchDraft();
  const { form, onChange } = shared;

  const targetChips = LIMIT_CHIPS.map(({ kind, ...words }) => (
    <Chip
      key={kind}
      {...words}
      checked={kind === recipe.limit?.kind}
      onPress={() => {
        setLimitKind(kind);
        onChange(withTargetText(form, form.targetText));
      }}
      style={styles.half}
    />
  ));
  return (
    <SizeSection
      {...shared}
      outlooks={{
        same: outlookOf(bySize.same),
        smaller: outlookOf(bySize.smaller),
        smallest: outlookOf(bySize.smallest),
      }}
      targetChips={targetChips}
      limits={recipe.limit ? limitsFor(limitKind, sources, bySize.same) : []}
    >
      <Label aria-live="polite" variant="subhead">
        {promiseOf(recipe.limit, chosen)}
      </Label>
      {remarksOf(chosen).map((remark) => (
        <Label key={remark} variant="footnote" tone="warning">
          {remark}
        </Label>
      ))}
    </SizeSection>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: '45%' } });
