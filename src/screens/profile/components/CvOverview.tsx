import {
  cvSectionSchema,
  listSectionEntries,
  type CvEntry,
  type CvSection,
} from '@garaa/domain/profile/cv';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { CV_SECTION_STYLES } from '../../../components/profile/cvSectionStyles';
import { QueryContent } from '../../../components/QueryContent';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useCvEntriesQuery } from '../../../queries/profile/cv';
import { useCvExport } from '../useCvExport';

function SectionRow({
  section,
  entries,
}: {
  section: CvSection;
  entries: CvEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    ...CV_SECTION_STYLES[section],
    title: t(`profile.cv.sections.${section}.title`),
    numberOfLines: 1,
  };
  if (entries.length === 0) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('profile.cv.notAdded')}
        trailing={<Tag tone="blue" icon="plus" label={t('common.add')} />}
        onPress={() => navigation.navigate('CvEntryForm', { section })}
      />
    );
  }
  const subtitle =
    section === 'skill'
      ? entries.map(({ title }) => title).join(', ')
      : t(`profile.cv.sections.${section}.summary`, { count: entries.length });
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      onPress={() => navigation.navigate('CvEditor', { section })}
    />
  );
}

export function CvOverview(): ReactElement {
  const { t } = useTranslation();
  const query = useCvEntriesQuery(useCurrentUser().id);
  const { exportCv } = useCvExport();
  return (
    <Section
      title={t('profile.cv.title')}
      action={
        exportCv ? { label: t('profile.cv.preview.exportPdf'), onPress: exportCv } : undefined
      }
    >
      <QueryContent isInline query={query} skeleton={<RowSkeleton count={4} />}>
        {(entries) => (
          <ListGroup>
            {cvSectionSchema.options.map((section) => (
              <SectionRow
                key={section}
                section={section}
                entries={listSectionEntries(entries, section)}
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </Section>
  );
}
