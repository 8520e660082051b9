import type { ReactElement } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { QueryScreen, type QueryScreenProps } from './QueryScreen';

/** A `QueryScreen` for a vacancy or an application that only its company's members may manage. */
export function MemberScreen<Data extends { companyId: string }>(
  props: QueryScreenProps<Data>,
): ReactElement {
  const { companyId } = useCurrentUser();
  const { data } = props.query;
  if (!data || data.companyId === companyId) return <QueryScreen {...props} />;
  return (
    <Screen title={props.title}>
      <ScrollContent>
        <ErrorState code="forbidden" />
      </ScrollContent>
    </Screen>
  );
}
