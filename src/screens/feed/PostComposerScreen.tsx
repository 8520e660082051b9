import type { PostDraft } from '@garaa/domain/feed/post';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { EMPTY_CONTENT, reviseDraft, useStoredPostDraft } from '../../queries/feed/postDraft';
import { ComposerForm } from './components/ComposerForm';

function getInitialDraft(storedDraft: PostDraft | null, clubId: string | undefined): PostDraft {
  if (storedDraft && (!clubId || clubId === storedDraft.clubId)) return storedDraft;
  return reviseDraft(storedDraft ?? EMPTY_CONTENT, { clubId: clubId ?? null });
}

export function PostComposerScreen({ route }: RouteProps<'PostComposer'>): ReactElement {
  const { t } = useTranslation();
  const storedDraft = useStoredPostDraft().value;
  if (storedDraft === undefined) {
    return <Screen title={t('feed.composer.title')} backIcon="close" />;
  }
  return <ComposerForm initialDraft={getInitialDraft(storedDraft, route.params?.clubId)} />;
}
