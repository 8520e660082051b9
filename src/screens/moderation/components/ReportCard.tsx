import type { Report } from '@garaa/domain/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { AuthorRow } from '../../../components/feed/AuthorRow';
import { IconLabel } from '../../../components/IconLabel';
import { MediaImage } from '../../../components/MediaImage';
import { Tag } from '../../../components/Tag';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import { joinFacts } from '../../../i18n/vacancyText';
import { createStyles } from '../../../theme/createStyles';
import { ReportActions } from './ReportActions';

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { content, target, reason, note } = report;
  return (
    <Card footer={<ReportActions report={report} />}>
      <Tag tone="red" icon="flag-outline" label={t(`moderation.reasons.${reason}.title`)} />
      <AuthorRow
        content={content}
        subtitle={joinFacts([
          t(`moderation.targets.${target.targetType}`),
          formatRelativeTime(report.createdAt),
        ])}
      />
      {(content.text !== '' || content.photoKey !== null) && (
        <Column padding="md" style={styles.copy}>
          {content.text !== '' && <AppText variant="small">{content.text}</AppText>}
          {content.photoKey && (
            <MediaImage
              mediaKey={content.photoKey}
              contentFit="contain"
              accessibilityLabel={t('moderation.queue.photo')}
              style={styles.photo}
            />
          )}
        </Column>
      )}
      {note !== '' && (
        <IconLabel icon="message-text-outline" label={t('moderation.queue.note', { note })} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  copy: { borderRadius: radii.control, backgroundColor: colors.muted },
  photo: { aspectRatio: 4 / 3 },
}));
