import { isAnswered } from '@garaa/domain/exams/answers';
import { findNextSectionIndex, getSection, listSectionItems } from '@garaa/domain/exams/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { getExamTitle, getModuleLabel } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { QuestionLayout } from '../components/QuestionLayout';
import { QuestionNavigation } from '../components/QuestionNavigation';
import { AnswerInput } from './AnswerInput';
import { SectionGridSheet } from './SectionGridSheet';
import { SectionTimer } from './SectionTimer';

export function QuestionsPhase({ store }: { store: SessionStore }): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const setup = useSessionValue(store, (session) => session.setup);
  const progress = useSessionValue(store, (session) => session.progress);
  const { sectionIndex, questionIndex, answers } = progress;
  const items = listSectionItems(setup.paper, sectionIndex);
  const item = items[questionIndex];
  if (!item) return null;

  const isLastSection = findNextSectionIndex(setup, sectionIndex) === undefined;
  const isFlagged = progress.flaggedIds.includes(item.id);

  function openQuestion(index: number): void {
    if (index < items.length) store.dispatch({ type: 'openQuestion', questionIndex: index });
  }

  async function confirmEnd(): Promise<void> {
    setIsGridOpen(false);
    const count = items.filter(({ id }) => !isAnswered(answers[id])).length;
    const isConfirmed = await confirm({
      title: t(isLastSection ? 'exams.runner.endTestTitle' : 'exams.runner.endSectionTitle'),
      message:
        count > 0
          ? t('exams.runner.endUnansweredMessage', { count })
          : t('exams.runner.endMessage'),
      confirmLabel: t('exams.runner.finish'),
    });
    if (isConfirmed) store.dispatch({ type: 'endSection', sectionIndex });
  }

  return (
    <Screen
      backIcon="close"
      title={t(`exams.skills.${getSection(setup.paper, sectionIndex).skill}`)}
      subtitle={joinFacts(
        getExamTitle(setup.paper.exam),
        getModuleLabel(setup.paper.sections, sectionIndex),
      )}
      actions={<SectionTimer store={store} />}
      toolbar={
        <ProgressBar
          progress={item.number / items.length}
          accessibilityLabel={t('exams.runner.progress')}
        />
      }
    >
      <QuestionLayout
        item={item}
        // A spoken prompt is answered as soon as it ends.
        onAudioEnd={
          item.question.type === 'speaking'
            ? () => store.dispatch({ type: 'startSpeaking', itemId: item.id })
            : undefined
        }
        accessory={
          <Chip
            icon={isFlagged ? 'flag' : 'flag-outline'}
            label={t(isFlagged ? 'exams.runner.flagged' : 'exams.runner.flag')}
            isSelected={isFlagged}
            onPress={() => store.dispatch({ type: 'toggleFlag', itemId: item.id })}
          />
        }
        footer={
          <QuestionNavigation
            index={questionIndex}
            count={items.length}
            onChange={openQuestion}
            onOpenGrid={() => setIsGridOpen(true)}
            lastAction={{ label: t('exams.runner.finish'), onPress: confirmEnd }}
          />
        }
      >
        <AnswerInput
          store={store}
          item={item}
          answer={answers[item.id] ?? ''}
          onSubmit={() => openQuestion(questionIndex + 1)}
        />
      </QuestionLayout>
      <SectionGridSheet
        isVisible={isGridOpen}
        onClose={() => setIsGridOpen(false)}
        items={items}
        progress={progress}
        onSelect={openQuestion}
        endAction={{
          label: t(isLastSection ? 'exams.runner.endTest' : 'exams.runner.endSection'),
          onPress: confirmEnd,
        }}
      />
    </Screen>
  );
}
