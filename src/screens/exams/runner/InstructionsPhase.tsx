import { selectSections } from '@garaa/domain/exams/items';
import { getSection } from '@garaa/domain/exams/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { describeSections, getExamTitle } from '../../../i18n/examText';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { SKILL_STYLES } from '../components/skillStyles';

export function InstructionsPhase({ store }: { store: SessionStore }): ReactElement {
  const { t } = useTranslation();
  const { paper, skill } = useSessionValue(store, ({ setup }) => setup);
  const sectionIndex = useSessionValue(store, ({ progress }) => progress.sectionIndex);
  const section = getSection(paper, sectionIndex);
  const sections = selectSections(paper.sections, skill);
  const number = sections.findIndex(({ index }) => index === sectionIndex) + 1;
  return (
    <Screen
      backIcon="close"
      title={getExamTitle(paper.exam)}
      subtitle={t('exams.runner.sectionPosition', { number, total: sections.length })}
      footer={
        <Button
          flex
          icon="play"
          label={t('exams.runner.startSection')}
          onPress={() => store.dispatch({ type: 'startSection' })}
        />
      }
    >
      <ScrollContent>
        <Column align="center" paddingY="lg">
          <IconTile {...SKILL_STYLES[section.skill]} size={88} isRound />
          <AppText role="heading" variant="title" align="center">
            {section.title}
          </AppText>
          <AppText color="secondary">{describeSections([section])}</AppText>
        </Column>
        <Card title={t('exams.runner.instructions')}>
          <AppText>{section.instructions}</AppText>
        </Card>
        <Banner icon="timer-outline" message={t('exams.runner.clockNote')} />
      </ScrollContent>
    </Screen>
  );
}
