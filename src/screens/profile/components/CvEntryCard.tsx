import type { CvEntry } from '@garaa/domain/profile/cv';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { CvEntryDetails } from '../../../components/profile/CvEntryDetails';
import { CV_SECTION_STYLES } from '../../../components/profile/cvSectionStyles';
import { Row } from '../../../components/Row';

/** Opens the entry's form, which can also delete it. */
export function CvEntryCard({ entry }: { entry: CvEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: entryId, section, title } = entry;
  return (
    <Card
      accessibilityLabel={t('profile.cv.editEntry', { title })}
      onPress={() => navigation.navigate('CvEntryForm', { section, entryId })}
    >
      <Row gap="md" align={section === 'skill' ? 'center' : 'flex-start'}>
        <IconTile {...CV_SECTION_STYLES[section]} />
        <Column flex>
          <CvEntryDetails entry={entry} />
        </Column>
        <Icon name="pencil-outline" />
      </Row>
    </Card>
  );
}
