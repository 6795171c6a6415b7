import type { SourceMedia } from '@/converter';

const LONGEST_TITLE = 24;

/** The choices of a source with several audio tracks. Auto leaves it to the format and the size how many are kept. */
export function trackOptions({ tracks }: SourceMedia): { value: number | undefined; label: string }[] {
  const inFileOrder = [...(tracks?.audio ?? [])].sort((a, b) => a.index - b.index);
  const named = inFileOrder.map(({ index, language, title = '' }, place) => {
    const letters = [...title];
    const short = letters.length > LONGEST_TITLE ? `${letters.slice(0, LONGEST_TITLE).join('')}…` : title;
    const name = [short, language?.toUpperCase()].filter(Boolean).join(', ');
    return { value: index, label: name ? `${place + 1}. ${name}` : `Track ${place + 1}` };
  });
  return [{ value: undefined, label: 'Auto' }, ...named];
}
