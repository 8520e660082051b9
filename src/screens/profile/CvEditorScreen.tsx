import {
  cvSectionSchema,
  listSectionEntries,
  MAX_SECTION_ENTRY_COUNT,
} from '@garaa/domain/profile/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { PaginatedList } from '../../components/PaginatedList';
import { CV_SECTION_STYLES } from '../../components/profile/cvSectionStyles';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useCvEntriesQuery } from '../../queries/profile/cv';
import { CvEntryCard } from './components/CvEntryCard';
import { CvViewsRow } from './components/CvViewsRow';

export function CvEditorScreen({ navigation, route }: RouteProps<'CvEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useCvEntriesQuery(useCurrentUser().id);
  const section = cvSectionSchema.catch('education').parse(route.params?.section);
  const entries = listSectionEntries(query.data ?? [], section);
  const isFull = entries.length >= MAX_SECTION_ENTRY_COUNT;
  const addAction = {
    label: t(`profile.cv.sections.${section}.add`),
    onPress: () => navigation.navigate('CvEntryForm', { section }),
  };

  const previewButton = (
    <IconButton
      icon="file-eye-outline"
      variant="outlined"
      accessibilityLabel={t('profile.cv.preview.open')}
      onPress={() => navigation.navigate('CvPreview')}
    />
  );
  const tabs = (
    <SegmentedControl
      options={cvSectionSchema.options.map((value) => ({
        value,
        label: t(`profile.cv.sections.${value}.title`),
      }))}
      value={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );
  const fullNotice = t('profile.cv.sectionFull', { count: MAX_SECTION_ENTRY_COUNT });

  return (
    <Screen
      title={t('profile.cv.title')}
      actions={previewButton}
      toolbar={tabs}
      footer={entries.length > 0 && <Button flex icon="plus" isDisabled={isFull} {...addAction} />}
    >
      <PaginatedList
        key={section}
        query={query}
        items={entries}
        header={isFull && <Banner tone="amber" message={fullNotice} />}
        footer={
          query.data && (
            <Section title={t('profile.cv.views.sectionTitle')}>
              <ListGroup>
                <CvViewsRow />
              </ListGroup>
            </Section>
          )
        }
        keyExtractor={({ id }) => id}
        renderItem={(entry) => <CvEntryCard entry={entry} />}
        empty={
          <EmptyState
            {...CV_SECTION_STYLES[section]}
            title={t(`profile.cv.sections.${section}.emptyTitle`)}
            message={t(`profile.cv.sections.${section}.emptyMessage`)}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
