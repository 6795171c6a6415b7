import { parse } from 'content-disposition';

/** The address that typed or pasted text means, if it is an http or https link. */
export function parseLink(text: string): URL | undefined {
  const trimmed = text.trim();
  return /^https?:\/\/[^\s/]/i.test(trimmed) && URL.canParse(trimmed) ? new URL(trimmed) : undefined;
}

/** Keeps text that isn't UTF-8 as it is. URLSearchParams decodes without throwing on a stray "%". */
function percentDecoded(text: string): string {
  // A header's bytes arrive as one character each.
  const escaped = text.replace(/[+&\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`);
  const decoded = new URLSearchParams(`name=${escaped}`).get('name') ?? text;
  return decoded.includes('\ufffd') ? text : decoded;
}

const lastPartOf = (path: string): string | undefined => path.split(/[/\\]/).pop()?.trim() || undefined;

export const nameInLink = ({ pathname }: URL): string | undefined => lastPartOf(percentDecoded(pathname));

/** The name that the server states, or else the one in the address that redirects led to. */
export function nameInResponse({ headers, url }: Pick<Response, 'headers' | 'url'>): string | undefined {
  const { filename = '', 'filename*': encoded } = parse(headers.get('content-disposition') ?? '').parameters;
  const address = parseLink(url);
  return lastPartOf(encoded ? filename : percentDecoded(filename)) ?? (address && nameInLink(address));
}
