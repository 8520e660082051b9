import { TEST_ACCOUNTS } from '../../dev/testAccounts';
import { buildMalformedCacheEntry } from '../helpers/malformedCacheEntry';
import { captureScreen } from './harness/captureScreen';

captureScreen('error-boundary', {
  account: 'student',
  path: '/notifications',
  beforeLoad: (page) =>
    page.addInitScript(([key, value]) => {
      localStorage.setItem(key, value);
      // React logs the error that this screenshot provokes.
      console.error = () => undefined;
    }, buildMalformedCacheEntry(TEST_ACCOUNTS.student.id)),
  states: { default: {} },
});
