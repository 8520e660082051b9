import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CompanyList } from '../../components/companies/CompanyList';
import { IconButton } from '../../components/IconButton';
import { PeopleSection } from '../../components/profile/PeopleSection';
import { ProfileButton } from '../../components/ProfileButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import type { TabRouteProps } from '../../navigation/types';
import { useConnectionRequestsQuery } from '../../queries/profile/connections';
import { ClubsSection } from './components/ClubsSection';
import { EventsSection } from './components/EventsSection';

const sectionSchema = z.enum(['people', 'clubs', 'events', 'companies']);

export function NetworkScreen({ navigation, route }: TabRouteProps<'Network'>): ReactElement {
  const { t } = useTranslation();
  const section = sectionSchema.catch('people').parse(route.params?.section);
  const [searchText, setSearchText] = useState('');
  // People and companies are searched on the server; clubs and events on the phone.
  const debouncedText = useDebouncedValue(searchText);
  const requestCount = useConnectionRequestsQuery().data?.incoming.length;

  return (
    <Screen
      isTabRoot
      title={t('navigation.tabs.Network')}
      actions={
        <>
          <IconButton
            isRound
            icon="account-plus-outline"
            variant="outlined"
            badgeCount={requestCount}
            accessibilityLabel={t('network.openConnections')}
            onPress={() =>
              navigation.navigate('Connections', requestCount ? { tab: 'requests' } : undefined)
            }
          />
          <ProfileButton />
        </>
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('network.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            options={sectionSchema.options.map((value) => ({
              value,
              label: t(`network.sections.${value}`),
            }))}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        </>
      }
    >
      {section === 'people' && <PeopleSection searchText={debouncedText} />}
      {section === 'clubs' && <ClubsSection searchText={searchText} />}
      {section === 'events' && <EventsSection searchText={searchText} />}
      {section === 'companies' && <CompanyList searchText={debouncedText} />}
    </Screen>
  );
}
