export type LectureUrlProblem = 'invalid' | 'insecure';

export type ParsedLectureUrl = { url: string } | { problem: LectureUrlProblem };

/** A URL that follows `=` is a query parameter of the address, not the address itself. */
const URL_WITH_SCHEME_PATTERN = /(?<![=a-z])[a-z][a-z\d+.-]*:\/\/\S+/i;
const DOTTED_HOST_PATTERN = /[^.]\.[^.]/;

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

/** Reads an address as it is typed (without a scheme) or shared from another app (after a title). */
export function parseLectureUrl(text: string): ParsedLectureUrl {
  const address = URL_WITH_SCHEME_PATTERN.exec(text)?.[0] ?? `https://${text.trim()}`;
  if (!isHttpsUrl(address)) return { problem: 'insecure' };
  if (!URL.canParse(address)) return { problem: 'invalid' };
  const { href, hostname, username, password } = new URL(address);
  // An e-mail address parses as a user name and a host.
  if (username || password || !DOTTED_HOST_PATTERN.test(hostname)) return { problem: 'invalid' };
  return { url: href };
}

export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
