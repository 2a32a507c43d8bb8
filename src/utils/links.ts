import { find } from 'linkifyjs';

interface TextSegment {
  text: string;
  /** Set when the segment is a link. */
  url?: string;
}

const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;
// Every link matches this. linkifyjs builds its scanner at its first call, and most texts skip that.
const LINK_CANDIDATE_PATTERN = /[.:@]\S/;

/** Splits `text` into plain segments and web or email links. Other schemes stay plain text. */
export function splitLinks(text: string): TextSegment[] {
  const candidates = LINK_CANDIDATE_PATTERN.test(text)
    ? find(text, { defaultProtocol: 'https' })
    : [];
  const links = candidates.filter((link) => ALLOWED_URL_PATTERN.test(link.href));
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of links) {
    segments.push({ text: text.slice(offset, link.start) }, { text: link.value, url: link.href });
    offset = link.end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

const INVITE_PATH_PATTERN = /\/join\/[\w-]+/;

/** Returns the route of an invite URL, whether that has the app's scheme or the server's address. */
export function findInvitePath(url: string): string | undefined {
  return INVITE_PATH_PATTERN.exec(url)?.[0];
}

const WEB_URL_PATTERN = /^https?:\/\/[^/?#@]+\.[^/?#@]+([/?#]|$)/i;

/** Returns the first link of `text` that names a web host and has no user name. */
export function findWebUrl(text: string): string | undefined {
  return splitLinks(text).find(({ url }) => url && WEB_URL_PATTERN.test(url))?.url;
}

/** Returns the host of an absolute URL, without a leading "www.". */
export function getDisplayHost(url: string): string {
  return /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? url;
}
