import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';

interface TranslatedTextProps {
  text: string;
  translation: string;
  reading?: string;
  speaker?: string;
}

/** A row of a ListGroup: an example or a line of a transcript. */
export function TranslatedText({
  text,
  translation,
  reading,
  speaker,
}: TranslatedTextProps): ReactElement {
  return (
    <Column gap="xxs" paddingY="md">
      {!!speaker && (
        <AppText variant="caption" weight="medium" color="primary">
          {speaker}
        </AppText>
      )}
      <AppText variant="reading" weight="medium" selectable>
        {text}
      </AppText>
      {!!reading && (
        <AppText variant="small" color="primary">
          {reading}
        </AppText>
      )}
      {!!translation && (
        <AppText variant="small" color="secondary">
          {translation}
        </AppText>
      )}
    </Column>
  );
}
