import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { Divider } from '../../../components/Divider';
import { IconLabel } from '../../../components/IconLabel';
import { VacancyCardPreview } from '../../../components/jobs/VacancyCard';
import { VacancyDetails } from '../../../components/jobs/VacancyDetails';

/** The vacancy as students will see it, drawn by the components that they see. */
export function VacancyPreview({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column>
        <IconLabel icon="format-list-bulleted" label={t('companies.vacancyForm.preview.card')} />
        <VacancyCardPreview vacancy={vacancy} />
      </Column>
      <Divider />
      <Column>
        <IconLabel icon="gesture-tap" label={t('companies.vacancyForm.preview.details')} />
        <VacancyDetails vacancy={vacancy} />
      </Column>
    </>
  );
}
