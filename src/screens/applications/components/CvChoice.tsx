import { groupCvEntries, type CvEntry } from '@garaa/domain/profile/cv';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { QueryContent } from '../../../components/QueryContent';
import { RadioCard } from '../../../components/RadioCard';
import { Row } from '../../../components/Row';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { Section } from '../../../components/Section';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useCvEntriesQuery } from '../../../queries/profile/cv';

function EmptyCvPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon="file-alert-outline" tone="amber" size={44} />
        <Column flex gap="xxs">
          <AppText variant="subheading">{t('applications.apply.emptyCvTitle')}</AppText>
          <AppText variant="footnote" color="secondary">
            {t('applications.apply.emptyCvMessage')}
          </AppText>
        </Column>
      </Row>
      <Button
        variant="tonal"
        size="small"
        icon="pencil-outline"
        label={t('applications.apply.emptyCvAction')}
        onPress={() => navigation.navigate('CvEditor')}
      />
    </Card>
  );
}

/** A user has one CV, so it is always the selected one. */
export function CvChoice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, displayName } = useCurrentUser();
  const query = useCvEntriesQuery(id);
  const openPreview = (): void => navigation.navigate('CvPreview');
  const previewAction = { label: t('applications.apply.cvPreview'), onPress: openPreview };

  function summarizeEntries(entries: CvEntry[]): string {
    return groupCvEntries(entries)
      .map((group) =>
        t(`applications.apply.cvSections.${group.section}`, { count: group.entries.length }),
      )
      .join(' · ');
  }

  return (
    <Section
      title={t('applications.apply.cvTitle')}
      action={query.data?.length ? previewAction : undefined}
    >
      <QueryContent isInline query={query} skeleton={<RowSkeleton count={1} />}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyCvPrompt />
          ) : (
            <RadioCard
              isSelected
              icon="file-account-outline"
              title={t('applications.apply.cvName', { name: displayName })}
              description={summarizeEntries(entries)}
              onPress={openPreview}
            />
          )
        }
      </QueryContent>
    </Section>
  );
}
