import { captureScreen, ERROR, LOADING } from './harness/captureScreen';
import { emptyCollections } from './harness/emptyCollections';

captureScreen('clubs', {
  account: 'student',
  path: '/network?section=clubs',
  states: {
    default: {},
    loading: LOADING,
    empty: { beforeLoad: emptyCollections('clubs') },
    error: ERROR,
  },
});

captureScreen('club-detail', {
  account: 'student',
  path: '/clubs/debate',
  states: { default: {}, editor: { account: 'editor', path: '/clubs/volunteers' } },
});

captureScreen('club-form', {
  account: 'editor',
  path: '/clubs/edit?clubId=debate',
  states: { default: {} },
});

captureScreen('events', {
  account: 'student',
  path: '/network?section=events',
  states: { default: {}, loading: LOADING, empty: { beforeLoad: emptyCollections('events') } },
});

captureScreen('event-detail', {
  account: 'student',
  path: '/events/career-fair',
  states: {
    default: {},
    'at-capacity': { path: '/events/ielts-speaking' },
    registered: { path: '/events/cv-workshop' },
    past: { path: '/events/interview-day' },
  },
});

captureScreen('event-form', {
  account: 'editor',
  path: '/events/edit?eventId=career-fair',
  states: { default: {} },
});
