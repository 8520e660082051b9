import type { ClubCategory } from '@garaa/domain/network/club';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/colors';
import type { GradientName } from '../../../theme/gradients';

export const CLUB_STYLES: Record<
  ClubCategory,
  { icon: IconName; tone: Tone; gradient: GradientName }
> = {
  speaking: { icon: 'microphone-outline', tone: 'violet', gradient: 'magenta' },
  technology: { icon: 'code-tags', tone: 'blue', gradient: 'slate' },
  language: { icon: 'translate', tone: 'amber', gradient: 'orange' },
  art: { icon: 'palette-outline', tone: 'red', gradient: 'crimson' },
  business: { icon: 'rocket-launch-outline', tone: 'violet', gradient: 'indigo' },
  volunteering: { icon: 'hand-heart-outline', tone: 'green', gradient: 'teal' },
  sport: { icon: 'basketball', tone: 'amber', gradient: 'orange' },
  outdoors: { icon: 'image-filter-hdr-outline', tone: 'green', gradient: 'green' },
};
