import type { ReactElement } from 'react';
import { getPersonMonogram } from './monogram';
import { MonogramImage, type NamedImageProps } from './MonogramImage';

export function Avatar(props: NamedImageProps): ReactElement {
  return <MonogramImage {...props} monogram={getPersonMonogram(props.name)} isRound />;
}
