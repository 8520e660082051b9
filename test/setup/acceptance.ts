import { configure } from '@testing-library/react-native';
import { WAIT_TIMEOUT_MS } from '../helpers/waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// The emulators answer at any time, so state updates outside `act` are expected. Testing Library
// enables the warning in its own `beforeAll`, and still wraps each render and event.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
