import type { SkillResult } from '@garaa/domain/exams/attempt';
import type { Exam } from '@garaa/domain/exams/practiceTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { joinFacts } from '../../../i18n/joinFacts';
import { ChangeTag } from './ChangeTag';
import { EstimateLabel } from './EstimateLabel';
import { SKILL_STYLES } from './skillStyles';
import { TallyBar } from './TallyBar';

export function SkillResultRow({
  exam,
  result,
}: {
  exam: Exam;
  result: SkillResult;
}): ReactElement {
  const { t } = useTranslation();
  const { skill, estimate, correctCount, questionCount, selfAssessedCount, sections } = result;
  return (
    <Column gap="md" paddingY="md">
      <Row gap="md" align="flex-start">
        <IconTile {...SKILL_STYLES[skill]} />
        <Column flex gap="xxs">
          <AppText variant="bodyStrong">{t(`exams.skills.${skill}`)}</AppText>
          <AppText variant="footnote" color="secondary">
            {joinFacts(
              questionCount > 0 &&
                t('exams.result.correct', { count: correctCount, total: questionCount }),
              selfAssessedCount > 0 && t('exams.result.selfAssessed', { count: selfAssessedCount }),
            )}
          </AppText>
          <ChangeTag result={result} />
        </Column>
        {estimate && <EstimateLabel exam={exam} estimate={estimate} />}
      </Row>
      {sections.length > 1 &&
        sections.map((tally, index) => (
          <TallyBar key={index} label={t('exams.module', { number: index + 1 })} tally={tally} />
        ))}
    </Column>
  );
}
