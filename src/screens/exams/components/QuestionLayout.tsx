import { isSelfAssessed, type Item } from '@garaa/domain/exams/items';
import type { PaperGroup } from '@garaa/domain/exams/paper';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { AudioControls } from '../../../components/learning/AudioControls';
import { Row } from '../../../components/Row';
import { StickyFooter } from '../../../components/StickyFooter';
import { Tag } from '../../../components/Tag';
import { FigureView } from './FigureView';
import { PassagePane } from './PassagePane';
import { PassageText } from './PassageText';

/** A longer passage gets a pane of its own. */
const MAX_INLINE_PASSAGE_LENGTH = 700;
/** The footer and a field's hint, which must stay above the keyboard with the field. */
const KEYBOARD_CLEARANCE = 112;

interface QuestionLayoutProps {
  item: Item<PaperGroup>;
  /** Shown opposite the question's number. */
  accessory: ReactNode;
  footer: ReactNode;
  onAudioEnd?: () => void;
  /** What follows the prompt: the answer's controls, or its review. */
  children: ReactNode;
}

/** A question with its group's material, which stays mounted while the group's questions change. */
export function QuestionLayout({
  item,
  accessory,
  footer,
  onAudioEnd,
  children,
}: QuestionLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { group, groupId, question } = item;
  const hasPane = (group.passage?.length ?? 0) > MAX_INLINE_PASSAGE_LENGTH;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [item.id]);

  const instructions = !!group.instructions && (
    <AppText variant="footnote" color="secondary">
      {group.instructions}
    </AppText>
  );
  const passage = !!group.passage && (
    <PassageText
      passage={group.passage}
      gapIndex={question.type === 'wordCompletion' ? item.indexInGroup : undefined}
    />
  );

  return (
    <>
      {hasPane && (
        <PassagePane key={groupId} title={group.title}>
          {instructions}
          {passage}
        </PassagePane>
      )}
      <Column flex gap="none">
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <Column gap="md" paddingX="lg" paddingY="md">
            <Row justify="space-between">
              <Tag tone="blue" label={t('exams.question', { number: item.number })} />
              {accessory}
            </Row>
            {!hasPane && !!(group.title ?? group.instructions) && (
              <Column gap="xs">
                {!!group.title && <AppText variant="subheading">{group.title}</AppText>}
                {instructions}
              </Column>
            )}
            {!!group.audioKey && (
              <AudioControls key={groupId} audioKey={group.audioKey} onEnd={onAudioEnd} />
            )}
            {!hasPane && passage && <Card>{passage}</Card>}
            {group.figure && <FigureView figure={group.figure} />}
            {group.passage ? (
              <AppText variant="subheading" weight="medium">
                {question.prompt}
              </AppText>
            ) : (
              <Card>
                <AppText variant={isSelfAssessed(question) ? 'body' : 'reading'}>
                  {question.prompt}
                </AppText>
              </Card>
            )}
            {children}
          </Column>
        </KeyboardAwareScrollView>
      </Column>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <StickyFooter>{footer}</StickyFooter>
      </KeyboardStickyView>
    </>
  );
}
