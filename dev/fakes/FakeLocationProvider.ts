import type { LocationProvider, PositionResult } from '../../src/services/types';

export const SUKHBAATAR_SQUARE = { lat: 47.9189, lng: 106.9176 };

export class FakeLocationProvider implements LocationProvider {
  requestCount = 0;

  /** With the status `pending`, a request never settles. */
  constructor(
    public result: PositionResult | { status: 'pending' } = {
      status: 'available',
      coordinates: SUKHBAATAR_SQUARE,
    },
  ) {}

  requestPosition(): Promise<PositionResult> {
    this.requestCount += 1;
    return this.result.status === 'pending' ? new Promise(() => {}) : Promise.resolve(this.result);
  }
}
