import { CITIES } from '@garaa/domain/common/locations';
import {
  groupCvEntries,
  SKILL_LEVELS,
  type CvEntry,
  type CvSectionEntries,
} from '@garaa/domain/profile/cv';
import type { Account } from '@garaa/domain/users/account';
import { formatPhone } from '@garaa/domain/users/phone';
import type { User } from '@garaa/domain/users/user';
import { i18n } from '../../i18n';
import { formatCvPeriod } from '../../i18n/profileText';
import { CV_PRINT_STYLES } from './cvPrintStyles';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The only way in which text enters the page. Absent text gives no element. */
function renderText(tag: string, text: string | null, className?: string): string {
  if (text === null) return '';
  return `<${tag}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tag}>`;
}

function renderEntry(entry: CvEntry): string {
  if (entry.level !== null) {
    const levelName = renderText('span', i18n.t(`profile.cv.levels.level${entry.level}`));
    const widthPercent = (entry.level * 100) / SKILL_LEVELS.length;
    return `<div class="row">${renderText('p', entry.title)}
      <p class="note">${levelName}<span class="meter"><i style="width:${widthPercent}%"></i></span></p>
    </div>`;
  }
  return `<article>
    <div class="row">${renderText('h3', entry.title)}${renderText('p', formatCvPeriod(entry), 'note')}</div>
    ${renderText('p', entry.organisation)}
    ${renderText('p', entry.description, 'description')}
  </article>`;
}

function renderSection({ section, entries }: CvSectionEntries): string {
  const heading = renderText('h2', i18n.t(`profile.cv.sections.${section}.title`));
  return `${heading}<div class="${section}">${entries.map(renderEntry).join('')}</div>`;
}

/** The CV as a printable A4 page. */
export function buildCvHtml(
  user: Pick<User, 'displayName' | 'headline' | 'city'>,
  { email, phone }: Pick<Account, 'email' | 'phone'>,
  entries: readonly CvEntry[],
): string {
  const contactDetails = [CITIES[user.city].name, phone && formatPhone(phone), email];
  return `<!DOCTYPE html>
<html lang="mn">
<head><meta charset="utf-8">${renderText('title', user.displayName)}<style>${CV_PRINT_STYLES}</style></head>
<body>
  <header>
    ${renderText('h1', user.displayName)}
    ${renderText('p', user.headline, 'headline')}
    <p class="contact">${contactDetails.map((text) => renderText('span', text)).join('')}</p>
  </header>
  ${groupCvEntries(entries).map(renderSection).join('')}
</body>
</html>`;
}
