/** The address that typed or pasted text means, if it is an http or https link. */
export function parseLink(text: string): URL | undefined {
  const trimmed = text.trim();
  return /^https?:\/\/[^\s/]/i.test(trimmed) && URL.canParse(trimmed) ? new URL(trimmed) : undefined;
}

export function nameInLink({ pathname }: URL): string {
  const last = pathname.slice(pathname.lastIndexOf('/') + 1);
  // URLSearchParams decodes without throwing on a stray "%".
  return new URLSearchParams(`name=${last.replace(/[+&]/g, encodeURIComponent)}`).get('name') || 'Download';
}
