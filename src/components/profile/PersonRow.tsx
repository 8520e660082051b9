import type { Person } from '@garaa/domain/profile/connection';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../Avatar';
import { ListRow, type ListRowProps } from '../ListRow';

interface PersonRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'action'> {
  person: Person;
  /** Defaults to opening the person's profile. */
  onPress?: () => void;
}

export function PersonRow({ person, onPress, ...rowProps }: PersonRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      title={person.displayName}
      leading={<Avatar name={person.displayName} mediaKey={person.avatarKey} size={44} />}
      onPress={onPress ?? (() => navigation.navigate('UserProfile', { userId: person.id }))}
    />
  );
}
