import { isSelfAssessed, listSkills, selectSections } from '@garaa/domain/exams/items';
import type { Paper } from '@garaa/domain/exams/paper';
import type { Skill } from '@garaa/domain/exams/practiceTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { describeSections } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';
import { SKILL_STYLES } from './skillStyles';

interface TestOutlineProps {
  paper: Paper;
  /** Null for the whole test. */
  skill: Skill | null;
  /** Absent once the test has started. */
  onSkillChange?: (skill: Skill | null) => void;
}

/** The sections that the student will take, and what to know before starting. */
export function TestOutline({ paper, skill, onSkillChange }: TestOutlineProps): ReactElement {
  const { t } = useTranslation();
  const skills = listSkills(paper.sections);
  const sections = selectSections(paper.sections, skill);
  const groups = sections.flatMap((section) => section.groups);
  const notes = [
    { icon: 'content-save-check-outline', key: 'resumeNote', isShown: true },
    { icon: 'headphones', key: 'audioNote', isShown: groups.some(({ audioKey }) => audioKey) },
    {
      icon: 'clipboard-check-outline',
      key: 'selfAssessmentNote',
      isShown: groups.some(({ questions }) => questions.some(isSelfAssessed)),
    },
    {
      icon: 'information-outline',
      key: 'linearNote',
      isShown: paper.exam !== 'ielts' && paper.format === 'full',
    },
  ] as const;

  return (
    <Section title={t('exams.intro.sections')}>
      {onSkillChange && skills.length > 1 && (
        <ChipRow>
          {[null, ...skills].map((option) => (
            <Chip
              key={option}
              label={option ? t(`exams.skills.${option}`) : t('exams.intro.allSkills')}
              isSelected={option === skill}
              onPress={() => onSkillChange(option)}
            />
          ))}
        </ChipRow>
      )}
      <ListGroup>
        {sections.map((section) => (
          <ListRow
            key={section.index}
            {...SKILL_STYLES[section.skill]}
            title={section.title}
            subtitle={joinFacts(
              describeSections([section]),
              section !== sections.at(-1) &&
                !!section.breakMinutesAfter &&
                t('exams.intro.breakAfter', { count: section.breakMinutesAfter }),
            )}
          />
        ))}
      </ListGroup>
      <Column>
        {notes
          .filter(({ isShown }) => isShown)
          .map(({ icon, key }) => (
            <Row key={key} align="flex-start">
              <Icon name={icon} size={18} />
              <AppText variant="footnote" color="secondary" flex>
                {t(`exams.intro.${key}`)}
              </AppText>
            </Row>
          ))}
      </Column>
    </Section>
  );
}
