import { findSimilarVacancies } from '@garaa/domain/jobs/similarVacancies';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VacancyCard } from '../../../components/jobs/VacancyCard';
import { Section } from '../../../components/Section';
import { useNowMs } from '../../../components/useNowMs';
import { useDevicePosition } from '../../../queries/jobs/useDevicePosition';
import { useVacancyIndexQuery } from '../../../queries/jobs/vacancyIndex';

export function SimilarVacancies({ vacancy }: { vacancy: VacancySummary }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { coordinates } = useDevicePosition();
  const { data: index } = useVacancyIndexQuery();
  const similarVacancies = useMemo(
    () => (index ? findSimilarVacancies(index, vacancy, nowMs) : []),
    [index, nowMs, vacancy],
  );
  if (similarVacancies.length === 0) return null;
  return (
    <Section title={t('jobs.detail.similar')}>
      {similarVacancies.map((similar) => (
        <VacancyCard key={similar.id} vacancy={similar} origin={coordinates} />
      ))}
    </Section>
  );
}
