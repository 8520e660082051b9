import type { ViewedPost } from '@garaa/domain/feed/post';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { formatRelativeTime } from '../../i18n/relativeTime';
import { useDeletePostMutation } from '../../queries/feed/posts';
import { radii } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LinkedText } from '../LinkedText';
import { MediaImage } from '../MediaImage';
import { Touchable } from '../Touchable';
import { AuthorRow } from './AuthorRow';
import { ContentMenu } from './ContentMenu';
import { PostActions } from './PostActions';

const PREVIEW_LINE_COUNT = 6;

interface PostCardProps {
  post: ViewedPost;
  /** For the post's own screen, which shows the whole text. */
  detail?: { onCommentsPress: () => void; onDeleted: () => void };
}

export function PostCard({ post, detail }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeletePostMutation();
  const { id: postId, clubId, photoKey } = post;

  function openPost(): void {
    navigation.navigate('PostDetail', { postId });
  }

  const menu = (
    <ContentMenu
      target={{ targetType: 'post', targetId: postId }}
      authorId={post.authorId}
      deleteMutation={deleteMutation}
      onDeleted={detail?.onDeleted}
      firstAction={
        clubId !== null && {
          label: t('feed.post.openClub'),
          icon: 'account-group-outline',
          onPress: () => navigation.navigate('ClubDetail', { clubId }, { pop: true }),
        }
      }
    />
  );

  return (
    <Card testID={`post-card-${postId}`}>
      <AuthorRow
        content={post}
        subtitle={joinFacts(post.clubName, formatRelativeTime(post.createdAt))}
        action={menu}
      />
      {detail ? (
        <LinkedText selectable text={post.text} />
      ) : (
        <Touchable accessibilityLabel={post.text} onPress={openPost}>
          <AppText numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</AppText>
        </Touchable>
      )}
      {photoKey && (
        <Touchable
          accessibilityLabel={t('feed.post.photo')}
          onPress={() => navigation.navigate('PhotoViewer', { mediaKey: photoKey })}
        >
          <MediaImage
            mediaKey={photoKey}
            accessibilityLabel=""
            style={{ aspectRatio: post.photoAspectRatio ?? 1, borderRadius: radii.control }}
          />
        </Touchable>
      )}
      <PostActions post={post} onCommentsPress={detail?.onCommentsPress ?? openPost} />
    </Card>
  );
}
