import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { formatSalary } from '../../i18n/vacancyText';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { VacancyTypeTag } from './VacancyTypeTag';

export function VacancyTags({ vacancy }: { vacancy: VacancySummary }): ReactElement {
  return (
    <Row wrap>
      <Tag tone="green" icon="cash" label={formatSalary(vacancy)} />
      <VacancyTypeTag type={vacancy.type} />
    </Row>
  );
}
