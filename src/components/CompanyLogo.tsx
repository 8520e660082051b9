import type { ReactElement } from 'react';
import { getCompanyMonogram } from './monogram';
import { MonogramImage, type NamedImageProps } from './MonogramImage';

export function CompanyLogo(props: NamedImageProps): ReactElement {
  return <MonogramImage {...props} monogram={getCompanyMonogram(props.name)} />;
}
