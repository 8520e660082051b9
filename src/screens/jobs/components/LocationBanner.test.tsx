import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import {
  FakeLocationProvider,
  SUKHBAATAR_SQUARE,
} from '../../../../dev/fakes/FakeLocationProvider';
import { renderWithProviders } from '../../../../test/helpers/renderWithProviders';
import { useDevicePosition } from '../../../queries/jobs/useDevicePosition';
import { LocationBanner } from './LocationBanner';

const UNAVAILABLE_TEXT = 'Байршил тогтоогдоогүй тул зайг хотын төвөөс тооцлоо.';
const AVAILABLE = { status: 'available', coordinates: SUKHBAATAR_SQUARE };

function RequestingBanner() {
  const { requestPosition } = useDevicePosition();
  useEffect(() => requestPosition(), [requestPosition]);
  return <LocationBanner />;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderAndWait(locationProvider) {
  await renderWithProviders(<RequestingBanner />, { locationProvider });
  await advanceTime(9900);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('appears within 10 s when the location never answers', async () => {
  await renderAndWait(new FakeLocationProvider({ status: 'pending' }));
  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

it('disappears when the position arrives after the timeout', async () => {
  const requestPosition = () =>
    new Promise((resolve) => setTimeout(() => resolve(AVAILABLE), 20_000));
  await renderAndWait({ requestPosition });
  await advanceTime(11_000);
  expect(screen.queryByText(/Байрш/)).toBeNull();
});

it('disappears after a successful retry', async () => {
  const locationProvider = new FakeLocationProvider({ status: 'unavailable' });
  await renderAndWait(locationProvider);
  locationProvider.result = AVAILABLE;
  fireEvent.press(screen.getByText('Дахин'));
  await advanceTime(100);
  expect(screen.queryByText(/Байрш/)).toBeNull();
});
