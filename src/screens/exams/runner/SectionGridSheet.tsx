import { isAnswered } from '@garaa/domain/exams/answers';
import type { Item } from '@garaa/domain/exams/items';
import type { PaperGroup } from '@garaa/domain/exams/paper';
import type { SessionProgress } from '@garaa/domain/exams/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { QuestionGrid } from '../components/QuestionGrid';

interface SectionGridSheetProps {
  isVisible: boolean;
  onClose: () => void;
  items: Item<PaperGroup>[];
  progress: SessionProgress;
  onSelect: (questionIndex: number) => void;
  endAction: { label: string; onPress: () => unknown };
}

export function SectionGridSheet({
  isVisible,
  onClose,
  items,
  progress,
  onSelect,
  endAction,
}: SectionGridSheetProps): ReactElement {
  const { t } = useTranslation();
  const cells = items.map(({ id, number }) => ({
    id,
    number,
    status: isAnswered(progress.answers[id]) ? ('answered' as const) : ('unanswered' as const),
    isFlagged: progress.flaggedIds.includes(id),
  }));
  const answeredCount = cells.filter(({ status }) => status === 'answered').length;
  const flaggedCount = cells.filter(({ isFlagged }) => isFlagged).length;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('exams.grid.title')}
      footer={<Button flex variant="tonal" {...endAction} />}
    >
      <Row wrap>
        <Tag tone="blue" label={`${t('exams.grid.statuses.answered')} ${answeredCount}`} />
        <Tag label={`${t('exams.grid.statuses.unanswered')} ${cells.length - answeredCount}`} />
        <Tag tone="amber" icon="flag" label={`${t('exams.runner.flagged')} ${flaggedCount}`} />
      </Row>
      <QuestionGrid
        cells={cells}
        currentId={cells[progress.questionIndex]?.id ?? ''}
        onSelect={({ number }) => {
          onSelect(number - 1);
          onClose();
        }}
      />
    </Sheet>
  );
}
