import { getStageHistory, type Application } from '@garaa/domain/applications/application';
import type { Stage } from '@garaa/domain/applications/stages';
import { formatDate } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../../components/Timeline';

const FINAL_STATUSES: Partial<Record<Stage, TimelineStep['status']>> = {
  offered: 'done',
  rejected: 'failed',
  withdrawn: 'failed',
};

interface ApplicationTimelineProps {
  application: Application;
  /** The titles of steps that have not happened yet. */
  upcomingTitles?: string[];
}

export function ApplicationTimeline({
  application,
  upcomingTitles = [],
}: ApplicationTimelineProps): ReactElement {
  const { t } = useTranslation();
  const history = getStageHistory(application);
  const steps = history.map(({ stage, at, note }, index): TimelineStep => {
    const isRescheduling = history[index - 1]?.stage === stage;
    const isLast = index === history.length - 1;
    return {
      title: t(`applications.timeline.${isRescheduling ? 'rescheduled' : stage}`),
      date: formatDate(at),
      description: note ? t('applications.timeline.note', { note }) : undefined,
      status: FINAL_STATUSES[stage] ?? (isLast ? 'current' : 'done'),
    };
  });
  const upcomingSteps = upcomingTitles.map((title): TimelineStep => ({
    title,
    status: 'upcoming',
  }));
  return <Timeline steps={[...steps, ...upcomingSteps]} />;
}
