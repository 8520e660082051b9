import { captureScreen } from './harness/captureScreen';
import { emptyCollections } from './harness/emptyCollections';

captureScreen('report-form', {
  account: 'student',
  path: '/report/post/quick-money',
  states: { default: { prepare: (page) => page.getByRole('radio', { name: 'Залилан' }).click() } },
});

captureScreen('moderation', {
  account: 'editor',
  path: '/moderation',
  states: {
    default: {},
    empty: { beforeLoad: emptyCollections('reports') },
    suspensions: { prepare: (page) => page.getByRole('tab', { name: 'Түдгэлзүүлсэн' }).click() },
  },
});
