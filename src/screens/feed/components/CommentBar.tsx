import { commentFormSchema, MAX_COMMENT_LENGTH } from '@garaa/domain/feed/comment';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../components/Column';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { IconLabel } from '../../../components/IconLabel';
import { Row } from '../../../components/Row';
import { StickyFooter } from '../../../components/StickyFooter';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useCreateCommentMutation } from '../../../queries/feed/comments';

const INPUT_STYLE = { minHeight: 0, maxHeight: 120 };
const COUNTER_THRESHOLD = 0.9 * MAX_COMMENT_LENGTH;

interface CommentBarProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export function CommentBar({ postId, inputRef, onSent }: CommentBarProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { visibility } = useCurrentUser();
  const { mutate, isPending } = useCreateCommentMutation(postId);
  const [text, setText] = useState('');
  const comment = commentFormSchema.safeParse({ text }).data;
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  function sendComment(): void {
    if (!comment) return;
    mutate(comment.text, () => {
      setText('');
      Keyboard.dismiss();
      onSent();
    });
  }

  const privateNotice = visibility === 'private' && hasText && (
    <IconLabel icon="lock-outline" label={t('feed.comment.privateNotice')} />
  );

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <StickyFooter notice={privateNotice}>
        <Row flex align="flex-start">
          <Column flex>
            <TextField
              ref={inputRef}
              multiline
              isLabelHidden
              label={t('feed.comment.field')}
              placeholder={t('feed.comment.field')}
              maxLength={text.length > COUNTER_THRESHOLD ? MAX_COMMENT_LENGTH : undefined}
              value={text}
              readOnly={isPending}
              onChangeText={setText}
              style={INPUT_STYLE}
            />
          </Column>
          <Column paddingY="xxs">
            <IconButton
              isRound
              icon="send"
              variant="filled"
              accessibilityLabel={t('common.send')}
              isDisabled={!comment || isPending}
              onPress={sendComment}
            />
          </Column>
        </Row>
      </StickyFooter>
    </KeyboardStickyView>
  );
}
