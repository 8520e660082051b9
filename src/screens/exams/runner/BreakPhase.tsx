import { MINUTE_MS } from '@garaa/domain/common/dates';
import { selectSections } from '@garaa/domain/exams/items';
import { getSection } from '@garaa/domain/exams/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { getExamTitle } from '../../../i18n/examText';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { CountdownRing } from './CountdownRing';

export function BreakPhase({ store }: { store: SessionStore }): ReactElement {
  const { t } = useTranslation();
  const { setup, progress, clock } = useSessionValue(store, (session) => session);
  const finishedSections = selectSections(setup.paper.sections, setup.skill).filter(
    ({ index }) => index < progress.sectionIndex,
  );
  const totalMs = (finishedSections.at(-1)?.breakMinutesAfter ?? 1) * MINUTE_MS;
  const { skill } = getSection(setup.paper, progress.sectionIndex);
  return (
    <Screen
      backIcon="close"
      title={getExamTitle(setup.paper.exam)}
      footer={
        <Button
          flex
          variant="secondary"
          label={t('exams.runner.endBreak')}
          onPress={() => store.dispatch({ type: 'endBreak' })}
        />
      }
    >
      <ScrollContent>
        <Column flex align="center" justify="center" gap="xl" padding="xl">
          <CountdownRing
            remainingMs={clock.remainingMs}
            totalMs={totalMs}
            tone="green"
            caption={t('exams.runner.breakTitle')}
          />
          <AppText color="secondary" align="center">
            {t('exams.runner.breakMessage', { skill: t(`exams.skills.${skill}`) })}
          </AppText>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
