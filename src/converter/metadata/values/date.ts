/** A date as precise as it was given. The parts are zero-padded text, since every format stores them so. */
export interface TagDate {
  /** "2024", "2024-05" or "2024-05-01". */
  day: string;
  /** "13:45:10", only with a whole day. */
  time?: string;
  /** The digits after the seconds' point. */
  fraction?: string;
  /** "+02:00", only with a time. */
  offset?: string;
}

type Day = [year: string, month?: string, day?: string];

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june', 'july', 'august', 'september', 'october', 'november', 'december',
];
const YEAR_FIRST = /^(\d{4})(?:[-:/.](\d\d?)(?:[-:/.](\d\d?))?)?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4})$/;
const IN_WORDS =
  /^(?:[a-z]+,? )??(?:(\d\d?)(?:st|nd|rd|th|\.)?[ -])?([a-z]{3,})\.?,?[ -](?:(\d\d?)(?:st|nd|rd|th)?,? )?(\d{4})$/;
const WITH_TIME =
  /^(.+?)(?:t|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d?)(?::?(\d\d))?)?$/;

const pad = (digits: string | number): string => String(digits).padStart(2, '0');

function split(text: string): [day: string, time: (string | undefined)[]] {
  const plain = text.trim().replace(/\s+/g, ' ').toLowerCase();
  const match = WITH_TIME.exec(plain);
  return match ? [match[1], match.slice(2)] : [plain, []];
}

/** Two for such as 01/02/2024. Dots always put the day first. */
function readingsOf(text: string): Day[] {
  const ordered = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (ordered) return [[ordered[1], ordered[2], ordered[3]]];

  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  const dayFirst: Day = [year, second, first];
  if (year)
    return separator === '.' || Number(first) === Number(second) ? [dayFirst] : [dayFirst, [year, first, second]];

  const words = IN_WORDS.exec(text);
  const month = words ? MONTHS.findIndex((name) => name.startsWith(words[2])) + 1 : 0;
  return words && month ? [[words[4], String(month), words[1] ?? words[3]]] : [];
}

function isOnCalendar([year, month = '1', day = '1']: Day): boolean {
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return Number(year) >= 1000 && date.getUTCMonth() === Number(month) - 1;
}

const daysOf = (text: string): string[] =>
  readingsOf(text)
    .filter(isOnCalendar)
    .map((parts) => parts.flatMap((part) => (part ? pad(part) : [])).join('-'));

/** The days that a typed date could mean. */
export const possibleDays = (text: string): string[] => daysOf(split(text)[0]);

/** Reads a year, a month, a day or a moment, as files store them and as people type them. Never guesses. */
export function parseDate(text: string): TagDate | undefined {
  const [dayText, clock] = split(text);
  const [day, ...others] = daysOf(dayText);
  if (!day || others.length > 0) return undefined;
  if (clock.length === 0) return { day };

  const [hourText, minute, second = '00', fraction, half, utc, sign, offsetHours = '0', offsetMinutes = '00'] = clock;
  const hour = half ? (Number(hourText) % 12) + (half === 'p' ? 12 : 0) : Number(hourText);
  const isOnClock = Number(hourText) <= (half ? 12 : 23) && Number(minute) <= 59 && Number(second) <= 59;
  if (!isWholeDay({ day }) || !isOnClock || Number(offsetHours) > 14 || Number(offsetMinutes) > 59) return undefined;
  return {
    day,
    time: `${pad(hour)}:${minute}:${second}`,
    fraction: Number(fraction) > 0 ? fraction?.slice(0, 9) : undefined,
    offset: sign || utc ? `${sign ?? '+'}${pad(offsetHours)}:${offsetMinutes}` : undefined,
  };
}

export const isWholeDay = ({ day }: TagDate): boolean => day.length === 'YYYY-MM-DD'.length;

export const formatDate = ({ day, time, fraction, offset = '' }: TagDate, separator: ' ' | 'T' = ' '): string =>
  time ? `${day}${separator}${time}${fraction ? `.${fraction}` : ''}${offset}` : day;
