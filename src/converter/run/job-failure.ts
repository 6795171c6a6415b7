import { asFailure } from '../model/failure';
import type { ConversionJob } from '../model/job';

const MAX_DETAIL_CHARACTERS = 6000;
/** Shorter values, such as "1", say nothing of the user and occur in any log. */
const MIN_PRIVATE_LENGTH = 3;

/** Users send a detail to strangers, so it names none of their files, folders or tags. */
function withoutPrivateText(detail: string, { source, output }: ConversionJob): string {
  const stem = source.name.replace(/\.\w+$/, '');
  return [source.name, stem, output.fileName, ...Object.values(source.metadata), ...Object.values(output.metadata)]
    .flatMap((text) => String(text).split('\n'))
    .map((text) => text.trim())
    .filter((text) => text.length >= MIN_PRIVATE_LENGTH)
    .sort((a, b) => b.length - a.length)
    .reduce((text, secret) => text.replaceAll(secret, '…'), detail)
    .replace(/(['"“])(file:)?\/[^\n]*?['"”]|(?<=^|[\s(])(file:)?\/\S+/g, '<file>');
}

export function failedJob(job: ConversionJob, error: unknown): ConversionJob {
  const { code, message, detail, fix } = asFailure(error);
  // The end of a log says why it stopped.
  const kept =
    detail && withoutPrivateText(detail.slice(-4 * MAX_DETAIL_CHARACTERS), job).slice(-MAX_DETAIL_CHARACTERS);
  return { ...job, status: 'failed', error: message, failure: { code, detail: kept, fix } };
}
