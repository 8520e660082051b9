import type { Member } from '@garaa/domain/companies/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { joinFacts } from '../../../i18n/joinFacts';
import { useTeamActions } from './useTeamActions';

interface MemberRowProps {
  member: Member;
  ownerId: string;
}

export function MemberRow({ member, ownerId }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { removeMember, transferOwnership } = useTeamActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, displayName: name, avatarKey, isSuspended } = member;
  const canManage = user.id === ownerId && id !== ownerId;
  const subtitle = joinFacts(
    t(id === ownerId ? 'companies.team.owner' : 'companies.team.member'),
    isSuspended ? t('companies.team.suspended') : null,
  );

  return (
    <>
      <ListRow
        title={name}
        subtitle={subtitle}
        leading={<Avatar name={name} mediaKey={avatarKey} />}
        trailing={id === user.id && <Tag tone="blue" label={t('companies.team.you')} />}
        action={
          canManage && (
            <IconButton
              icon="dots-vertical"
              accessibilityLabel={t('companies.team.menu', { name })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        actions={[
          !isSuspended && {
            label: t('companies.team.transfer.label'),
            icon: 'crown-outline',
            onPress: () => transferOwnership(member),
          },
          {
            label: t('companies.team.remove.label'),
            icon: 'account-remove-outline',
            isDestructive: true,
            onPress: () => removeMember(member),
          },
        ]}
      />
    </>
  );
}
