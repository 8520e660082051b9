import type { CvSection } from '@garaa/domain/profile/cv';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

export const CV_SECTION_STYLES: Record<CvSection, { icon: IconName; tone: Tone }> = {
  education: { icon: 'school-outline', tone: 'blue' },
  experience: { icon: 'briefcase-outline', tone: 'green' },
  skill: { icon: 'lightning-bolt-outline', tone: 'amber' },
  project: { icon: 'lightbulb-outline', tone: 'violet' },
};
