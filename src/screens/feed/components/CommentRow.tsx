import type { Comment } from '@garaa/domain/feed/comment';
import type { ReactElement } from 'react';
import { Column } from '../../../components/Column';
import { AuthorRow } from '../../../components/feed/AuthorRow';
import { ContentMenu } from '../../../components/feed/ContentMenu';
import { LinkedText } from '../../../components/LinkedText';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import { useDeleteCommentMutation } from '../../../queries/feed/comments';
import { spacing } from '../../../theme/metrics';

const AVATAR_SIZE = 34;

interface CommentRowProps {
  postId: string;
  comment: Comment;
}

export function CommentRow({ postId, comment }: CommentRowProps): ReactElement {
  const deleteMutation = useDeleteCommentMutation(postId);
  return (
    <Column gap="xxs" style={{ paddingTop: spacing.sm, paddingBottom: spacing.md }}>
      <AuthorRow
        content={comment}
        subtitle={formatRelativeTime(comment.createdAt)}
        avatarSize={AVATAR_SIZE}
        action={
          <ContentMenu
            target={{ targetType: 'comment', targetId: comment.id, parentId: postId }}
            authorId={comment.authorId}
            deleteMutation={deleteMutation}
          />
        }
      />
      <LinkedText
        selectable
        variant="small"
        text={comment.text}
        style={{ paddingLeft: AVATAR_SIZE + spacing.md }}
      />
    </Column>
  );
}
