import { buildVacancy } from '../../test/helpers/jobBuilders';
import { getApplicationId, type Application } from './application';
import { canReapply, groupByStage } from './applicationList';
import { buildNewApplication } from './newApplication';
import type { Stage } from './stages';

const USER = {
  id: 'anu',
  displayName: 'Г.Ану',
  avatarKey: null,
  headline: null,
  visibility: 'public',
} as const;

function buildAttempt(stage: Stage, attemptNumber = 1, vacancy = buildVacancy()): Application {
  return {
    ...buildNewApplication({
      vacancy,
      user: USER,
      availability: null,
      attemptNumber,
      hasCoverNote: false,
    }),
    id: getApplicationId(vacancy.id, USER.id, attemptNumber),
    stage,
    createdAt: 0,
    updatedAt: 0,
  };
}

it('groups applications under headings, the furthest stage first', () => {
  const applications = [
    buildAttempt('rejected', 1),
    buildAttempt('rejected', 2),
    buildAttempt('interview', 3),
  ];
  expect(groupByStage(applications)).toMatchObject([
    { id: 'interview', count: 1 },
    { id: 'vacancy_anu_3' },
    { id: 'rejected', count: 2 },
    { id: 'vacancy_anu_1' },
    { id: 'vacancy_anu_2' },
  ]);
});

describe('canReapply', () => {
  const rejected = buildAttempt('rejected');

  it('holds after a rejection', () => {
    expect(canReapply(rejected, [rejected])).toBe(true);
  });

  it('does not hold once a later attempt exists', () => {
    expect(canReapply(rejected, [rejected, buildAttempt('submitted', 2)])).toBe(false);
  });

  it('does not hold for a closed vacancy', () => {
    const closed = buildAttempt('rejected', 1, buildVacancy({ status: 'closed' }));
    expect(canReapply(closed, [closed])).toBe(false);
  });
});
