import {
  cvSectionSchema,
  listSectionEntries,
  MAX_SECTION_ENTRY_COUNT,
  type CvEntry,
} from '@garaa/domain/profile/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FormLoader } from '../../components/form/FormLoader';
import { CV_SECTION_STYLES } from '../../components/profile/cvSectionStyles';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useCvEntriesQuery } from '../../queries/profile/cv';
import { CvEntryForm } from './components/CvEntryForm';

export function CvEntryFormScreen({ route }: RouteProps<'CvEntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const section = cvSectionSchema.safeParse(route.params.section).data;
  const query = useCvEntriesQuery(useCurrentUser().id);
  const title = t('profile.cv.title');
  const notFoundScreen = (
    <Screen title={title}>
      <ErrorState code="not_found" />
    </Screen>
  );

  function renderForm(cvEntries: CvEntry[]): ReactElement {
    if (!section) return notFoundScreen;
    const entries = listSectionEntries(cvEntries, section);
    if (entryId) {
      const entry = entries.find(({ id }) => id === entryId);
      return entry ? (
        <CvEntryForm section={section} entry={entry} sectionEntries={entries} />
      ) : (
        notFoundScreen
      );
    }
    if (entries.length < MAX_SECTION_ENTRY_COUNT)
      return <CvEntryForm section={section} sectionEntries={entries} />;
    return (
      <Screen title={title}>
        <EmptyState
          {...CV_SECTION_STYLES[section]}
          title={t(`profile.cv.sections.${section}.title`)}
          message={t('profile.cv.sectionFull', { count: MAX_SECTION_ENTRY_COUNT })}
        />
      </Screen>
    );
  }

  return (
    // A link can change the parameters of the open screen.
    <FormLoader key={`${section}:${entryId}`} title={title} backIcon="arrow-left" query={query}>
      {renderForm}
    </FormLoader>
  );
}
