// Bare domains are left out, because a word such as "Node.js" is not meant as a link.
const WEB_LINK_PATTERN = /(\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,!?:;)»”'])/i;

export interface TextPart {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

function toUrl(link: string): string {
  // A phone's keyboard capitalises the scheme, and Android matches it case-sensitively.
  return /^www\./i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

/** Splits `text` into web links and the plain text around them. Closing punctuation is plain. */
export function splitWebLinks(text: string): TextPart[] {
  // `split` puts each captured link at an odd index.
  return text
    .split(WEB_LINK_PATTERN)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? toUrl(part) : null }));
}
