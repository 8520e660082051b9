import { splitWebLinks } from '@garaa/domain/common/webLinks';
import type { ComponentProps, ReactElement } from 'react';
import { Linking, Text } from 'react-native';
import { AppText } from './AppText';
import { showErrorToast } from './toast';

interface LinkedTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  /** A link takes the touch from a pressable parent, whose long press it can repeat. */
  onLinkLongPress?: () => void;
}

/** Text that a user wrote, with its web addresses as links. */
export function LinkedText({ text, onLinkLongPress, ...textProps }: LinkedTextProps): ReactElement {
  const parts = splitWebLinks(text);
  if (parts.length === 1) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {parts.map(({ text: partText, url }, index) =>
        url === null ? (
          <Text key={index}>{partText}</Text>
        ) : (
          <AppText
            key={index}
            role="link"
            variant={textProps.variant}
            color={textProps.color === 'onPrimary' ? 'onPrimary' : 'primary'}
            style={{ textDecorationLine: 'underline' }}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
            onLongPress={onLinkLongPress}
          >
            {partText}
          </AppText>
        ),
      )}
    </AppText>
  );
}
