const LEADING_INITIALS = /^(?:\p{L}{1,2}\.\s*)+(?=\p{L})/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function getInitials(name: string): string[] {
  return name.split(/\s+/).flatMap((word) => LETTER_OR_DIGIT.exec(word)?.[0].toUpperCase() ?? []);
}

/** The first letter of the given name, which follows the patronymic's initial: `Г.Ану` is `А`. */
export function getPersonMonogram(name: string): string {
  return getInitials(name.trim().replace(LEADING_INITIALS, ''))[0] ?? '?';
}

/** The first letters of the first two words. */
export function getCompanyMonogram(name: string): string {
  return getInitials(name).slice(0, 2).join('') || '?';
}
