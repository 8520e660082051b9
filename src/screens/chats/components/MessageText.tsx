import type { ReactElement } from 'react';
import { LinkedText } from '../../../components/LinkedText';

interface MessageTextProps {
  text: string;
  /** On the sender's blue bubble. */
  isFilled: boolean;
  onLongPress: () => void;
}

export function MessageText({ text, isFilled, onLongPress }: MessageTextProps): ReactElement {
  return (
    <LinkedText text={text} color={isFilled ? 'onPrimary' : 'text'} onLinkLongPress={onLongPress} />
  );
}
