import type { TestSession } from '@garaa/domain/exams/session';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatCountdown, getExamTitle } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';
import { useSessionsQuery } from '../../../queries/exams/sessions';

export function UnfinishedTests(): ReactElement | null {
  const { data: sessions = [] } = useSessionsQuery();
  const unfinishedSessions = sessions.filter(({ progress }) => progress.phase !== 'finished');
  if (unfinishedSessions.length === 0) return null;
  return (
    <ListGroup>
      {unfinishedSessions.map((session) => (
        <SessionRow key={session.setup.lessonId} session={session} />
      ))}
    </ListGroup>
  );
}

function SessionRow({ session: { setup, clock } }: { session: TestSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paper, skill, lessonId } = setup;
  return (
    <ListRow
      icon="pause"
      tone="filled"
      title={joinFacts(
        getExamTitle(paper.exam, skill),
        !skill && t(`exams.formats.${paper.format}`),
      )}
      subtitle={joinFacts(
        t('exams.intro.unfinished'),
        t('exams.intro.remaining', { time: formatCountdown(clock.remainingMs) }),
      )}
      onPress={() => navigation.navigate('TestIntro', { lessonId })}
    />
  );
}
