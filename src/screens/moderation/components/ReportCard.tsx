import type { Report } from '@garaa/domain/moderation/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { AuthorRow } from '../../../components/feed/AuthorRow';
import { IconLabel } from '../../../components/IconLabel';
import { MediaImage } from '../../../components/MediaImage';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../i18n/joinFacts';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import { createStyles } from '../../../theme/createStyles';
import { ReportActions } from './ReportActions';

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { content, target, reason, note } = report;
  const { text, photoKey } = content;
  return (
    <Card footer={<ReportActions report={report} />}>
      <Tag tone="red" icon="flag-outline" label={t(`moderation.reasons.${reason}.title`)} />
      <AuthorRow
        content={content}
        subtitle={joinFacts(
          t(`moderation.targets.${target.targetType}`),
          formatRelativeTime(report.createdAt),
        )}
      />
      {(text !== '' || photoKey !== null) && (
        <Column padding="md" style={styles.copy}>
          {text !== '' && <AppText variant="small">{text}</AppText>}
          {photoKey && (
            <Touchable
              accessibilityLabel={t('moderation.queue.photo')}
              onPress={() => navigation.navigate('PhotoViewer', { mediaKey: photoKey })}
            >
              <MediaImage
                mediaKey={photoKey}
                contentFit="contain"
                accessibilityLabel=""
                style={styles.photo}
              />
            </Touchable>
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
