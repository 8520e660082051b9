import { isDraftEmpty, MAX_POST_LENGTH, type PostDraft } from '@garaa/domain/feed/post';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { AudiencePicker } from './AudiencePicker';
import { PhotoAttachment } from './PhotoAttachment';
import { useComposer } from './useComposer';

const MIN_TEXT_HEIGHT = 148;

export function ComposerForm({ initialDraft }: { initialDraft: PostDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { visibility } = useCurrentUser();
  const { form, changeDraft, discardDraft, uploadProgress } = useComposer(initialDraft, () => {
    showToast(t('feed.composer.published'));
    navigation.goBack();
  });
  const { values: draft, isSubmitting } = form;
  const hasContent = !isDraftEmpty(draft);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('feed.composer.discardTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('feed.composer.title')}
      subtitle={hasContent ? t('feed.composer.draftSaved') : undefined}
      backIcon="close"
      actions={
        hasContent && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={t('feed.composer.discard')}
            isDisabled={isSubmitting}
            onPress={confirmDiscard}
          />
        )
      }
      submitLabel={t('feed.composer.submit')}
      hasUnsavedInput={false}
    >
      <Column gap="md" style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}>
        <AudiencePicker clubId={draft.clubId} onChange={(clubId) => changeDraft({ clubId })} />
        {visibility === 'private' && (
          <Banner icon="lock-outline" message={t('feed.composer.privateNotice')} />
        )}
        <TextField
          multiline
          autoFocus
          isLabelHidden
          label={t('feed.composer.field')}
          placeholder={t('feed.composer.placeholder')}
          maxLength={MAX_POST_LENGTH}
          value={draft.text}
          error={form.submitCount > 0 ? form.errors.text : undefined}
          readOnly={isSubmitting}
          onChangeText={(text) => changeDraft({ text })}
          style={{ minHeight: MIN_TEXT_HEIGHT }}
        />
        <PhotoAttachment
          photo={draft.photo}
          uploadProgress={uploadProgress}
          onChange={(photo) => changeDraft({ photo })}
        />
      </Column>
    </FormScreen>
  );
}
