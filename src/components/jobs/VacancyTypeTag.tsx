import type { VacancyType } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import { Tag } from '../Tag';

const TYPE_TONES: Record<VacancyType, Tone> = {
  part_time: 'blue',
  internship: 'violet',
  full_time: 'green',
};

export function VacancyTypeTag({ type }: { type: VacancyType }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`jobs.types.${type}`)} tone={TYPE_TONES[type]} />;
}
