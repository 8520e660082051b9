import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { SelectSheet } from '../../../components/SelectSheet';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useClubsQuery } from '../../../queries/network/clubs';

const NO_CLUB = '';

interface AudiencePickerProps {
  clubId: string | null;
  onChange: (clubId: string | null) => void;
}

/** The author, and whether the post goes to everyone's feed or to one of the author's clubs. */
export function AudiencePicker({ clubId, onChange }: AudiencePickerProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, avatarKey } = useCurrentUser();
  const joinedClubs = useClubsQuery().data?.filter(({ isJoined }) => isJoined) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: NO_CLUB, label: t('feed.composer.everyone') },
    ...joinedClubs.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const value = clubId ?? NO_CLUB;

  return (
    <Row gap="md">
      <Avatar name={displayName} mediaKey={avatarKey} size={52} />
      <Column flex gap="none" align="flex-start">
        <AppText variant="subheading" numberOfLines={1}>
          {displayName}
        </AppText>
        <Chip
          label={
            options.find((option) => option.value === value)?.label ?? t('feed.composer.audience')
          }
          icon={clubId === null ? 'earth' : 'account-group-outline'}
          trailingIcon="chevron-down"
          isSelected={clubId !== null}
          onPress={() => setIsOpen(true)}
        />
      </Column>
      <SelectSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('feed.composer.audience')}
        options={options}
        value={value}
        onChange={(nextValue) => onChange(nextValue === NO_CLUB ? null : nextValue)}
      />
    </Row>
  );
}
