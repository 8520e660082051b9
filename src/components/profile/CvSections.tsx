import { groupCvEntries, type CvEntry } from '@garaa/domain/profile/cv';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { CvEntryDetails } from './CvEntryDetails';
import { CV_SECTION_STYLES } from './cvSectionStyles';

/** A CV as its readers see it: one card for each section that has entries. */
export function CvSections({ entries }: { entries: readonly CvEntry[] }): ReactElement {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return (
      <Card>
        <EmptyState isCompact icon="file-account-outline" title={t('profile.cv.empty')} />
      </Card>
    );
  }
  return (
    <Column gap="md">
      {groupCvEntries(entries).map((group) => (
        <Card key={group.section} gap="md">
          <Row gap="md">
            <IconTile {...CV_SECTION_STYLES[group.section]} size={32} />
            <AppText role="heading" variant="subheading">
              {t(`profile.cv.sections.${group.section}.title`)}
            </AppText>
          </Row>
          {group.entries.map((entry) => (
            <Fragment key={entry.id}>
              <Divider />
              <CvEntryDetails entry={entry} />
            </Fragment>
          ))}
        </Card>
      ))}
    </Column>
  );
}
