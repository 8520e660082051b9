import { STAGES } from '@garaa/domain/applications/stages';
import { firestore } from '../../functions/core/admin';

type Snapshot = FirebaseFirestore.QueryDocumentSnapshot;

const hasSameId = (parent: Snapshot, child: Snapshot) => child.id === parent.id;

const COUNTERS: [
  parentCollection: string,
  field: string,
  childCollection: string,
  isCounted: (parent: Snapshot, child: Snapshot) => boolean,
][] = [
  ['posts', 'likeCount', 'postLikes', hasSameId],
  [
    'posts',
    'commentCount',
    'comments',
    (post, comment) => comment.ref.parent.parent.id === post.id,
  ],
  ['clubs', 'memberCount', 'clubMemberships', hasSameId],
  ['events', 'registrationCount', 'eventRegistrations', hasSameId],
  ['companies', 'memberCount', 'users', (company, user) => user.get('companyId') === company.id],
  ...STAGES.map((stage) => [
    'applicantCounts',
    stage,
    'applications',
    (counts, application) =>
      application.get('vacancyId') === counts.id && application.get('stage') === stage,
  ]),
];

/** Each stored count that differs from the number of its documents, with the difference. */
export async function listCountDifferences(): Promise<Record<string, number>> {
  const differences = {};
  for (const [parentCollection, field, childCollection, isCounted] of COUNTERS) {
    const parents = await firestore.collectionGroup(parentCollection).get();
    const children = await firestore.collectionGroup(childCollection).get();
    for (const parent of parents.docs) {
      const childCount = children.docs.filter((child) => isCounted(parent, child)).length;
      const difference = (parent.get(field) ?? 0) - childCount;
      if (difference !== 0) differences[`${parent.ref.path}.${field}`] = difference;
    }
  }
  return differences;
}
