import { useMemo, type ReactElement } from 'react';
import { App } from '../../App';
import type { AppServices } from '../../src/services/types';
import { useSwitch } from './switches';

export function PreviewApp({ services }: { services: AppServices }): ReactElement {
  const isMapAvailable = useSwitch('map');
  const switchedServices = useMemo(
    () => (isMapAvailable ? services : { ...services, VacancyMap: null }),
    [services, isMapAvailable],
  );
  return <App services={switchedServices} />;
}
