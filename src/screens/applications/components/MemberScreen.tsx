import type { ReactElement } from 'react';
import { ForbiddenScreen } from '../../../components/ForbiddenScreen';
import { QueryScreen, type QueryScreenProps } from '../../../components/QueryScreen';
import { useCurrentUser } from '../../../context/CurrentUserContext';

/** A `QueryScreen` for a vacancy or an application that only its company's members may manage. */
export function MemberScreen<Data extends { companyId: string }>(
  props: QueryScreenProps<Data>,
): ReactElement {
  const { companyId } = useCurrentUser();
  const { data } = props.query;
  if (!data || data.companyId === companyId) return <QueryScreen {...props} />;
  return <ForbiddenScreen title={props.title} />;
}
