import { captureScreen, LOADING } from './harness/captureScreen';

captureScreen('notifications', {
  account: 'student',
  path: '/notifications',
  states: {
    default: {},
    loading: LOADING,
    empty: { account: 'newStudent' },
    employer: { account: 'newEmployer' },
  },
});
