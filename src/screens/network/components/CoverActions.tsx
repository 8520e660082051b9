import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useShareLink } from '../../../components/feed/useShareLink';
import { IconButton } from '../../../components/IconButton';
import { useIsEditor } from '../../../context/CurrentUserContext';

interface CoverActionsProps {
  title: string;
  /** The deep-link path to share. */
  path: string;
  editorActions: SheetAction[];
}

/** The header buttons of a club or event: share, and for editors a menu. */
export function CoverActions({ title, path, editorActions }: CoverActionsProps): ReactElement {
  const { t } = useTranslation();
  const isEditor = useIsEditor();
  const shareLink = useShareLink();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        variant="onGradient"
        accessibilityLabel={t('common.share')}
        onPress={() => shareLink(title, path)}
      />
      {isEditor && editorActions.length > 0 && (
        <IconButton
          icon="pencil-outline"
          variant="onGradient"
          accessibilityLabel={t('common.edit')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={editorActions}
      />
    </>
  );
}
