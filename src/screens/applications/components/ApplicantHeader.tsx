import type { Application } from '@garaa/domain/applications/application';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageTag } from '../../../components/applications/StageTag';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Column } from '../../../components/Column';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { getDisplayName } from '../../../i18n/displayName';
import { spacing } from '../../../theme/metrics';

interface ApplicantHeaderProps {
  application: Application;
  canMessage: boolean;
}

/** Keeps the applicant's name and stage in view while their CV scrolls. */
export function ApplicantHeader({ application, canMessage }: ApplicantHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, vacancyId, applicant, vacancy, stage } = application;
  const name = getDisplayName(applicant);
  return (
    <GradientHeader
      title={t('applications.detail.title')}
      subtitle={
        <AppText variant="caption" color="onPrimary" numberOfLines={1}>
          {vacancy.title}
        </AppText>
      }
      actions={
        canMessage && (
          <IconButton
            icon="chat-outline"
            variant="onGradient"
            accessibilityLabel={t('applications.message')}
            onPress={() => navigation.navigate('Conversation', { userId, vacancyId })}
          />
        )
      }
    >
      <Row gap="md" style={{ paddingTop: spacing.sm }}>
        <Avatar name={name} mediaKey={applicant.avatarKey} size={56} />
        <Column flex gap="xs">
          <AppText role="heading" variant="title" color="onPrimary" numberOfLines={2}>
            {name}
          </AppText>
          <StageTag stage={stage} isForEmployer />
        </Column>
      </Row>
    </GradientHeader>
  );
}
