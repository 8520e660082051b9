import { SECOND_MS } from '@garaa/domain/common/dates';
import type { Coordinates } from '@garaa/domain/common/geo';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { PositionResult } from '../../services/types';
import { useStableCallback } from '../core/useStableCallback';

const POSITION_KEY = ['devicePosition'];
const POSITION_TIMEOUT_MS = 9 * SECOND_MS;

type PositionState = PositionResult | { status: 'pending' };

export interface DevicePosition {
  /** `idle` until the first request, so that no screen prompts for permission unasked. */
  status: PositionState['status'] | 'idle';
  coordinates: Coordinates | null;
  requestPosition: () => void;
}

/** The phone's last known position. Every screen shares it, and it is never stored. */
export function useDevicePosition(): DevicePosition {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();
  const { data: position } = useQuery<PositionState>({
    queryKey: POSITION_KEY,
    queryFn: skipToken,
    meta: { isPersisted: false },
  });

  /** A known position outlasts a slow or failed refresh, but not a withdrawn permission. */
  function setPosition(next: PositionState): void {
    queryClient.setQueryData<PositionState>(POSITION_KEY, (current) =>
      current?.status === 'available' && ['pending', 'unavailable'].includes(next.status)
        ? current
        : next,
    );
  }

  const requestPosition = useStableCallback(() => {
    setPosition({ status: 'pending' });
    // The request outlives its timeout: the user may answer the permission prompt later.
    const timer = setTimeout(() => setPosition({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    void locationProvider.requestPosition().then((result) => {
      clearTimeout(timer);
      setPosition(result);
    });
  });

  return {
    status: position?.status ?? 'idle',
    coordinates: position?.status === 'available' ? position.coordinates : null,
    requestPosition,
  };
}
