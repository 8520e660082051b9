import { memo, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { LinkParser, type LinkMatcher } from 'react-native-gifted-chat';
import { showErrorToast } from '../../../components/toast';
import { useTheme } from '../../../context/ThemeContext';
import { typography } from '../../../theme/typography';

// The library's own matchers also link "1,500,000" and "Node.js", and keep a closing full stop.
const WEB_LINK_MATCHERS: LinkMatcher[] = [
  {
    type: 'url',
    pattern: /https?:\/\/[^\s<>"]*[^\s<>".,!?:;)»”']/gi,
    // A phone's keyboard capitalises the scheme, and Android matches it case-sensitively.
    getLinkUrl: (link) => link.replace(/^https?/i, (scheme) => scheme.toLowerCase()),
    onPress: (url) => void Linking.openURL(url).catch(showErrorToast),
  },
];

interface MessageTextProps {
  text: string;
  /** On the sender's blue bubble. */
  isFilled: boolean;
}

export const MessageText = memo(function MessageText({
  text,
  isFilled,
}: MessageTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinkParser
      text={text}
      matchers={WEB_LINK_MATCHERS}
      email={false}
      phone={false}
      stripPrefix={false}
      textStyle={[typography.body, { color: isFilled ? colors.onPrimary : colors.text }]}
      linkStyle={{
        color: isFilled ? colors.onPrimary : colors.primary,
        textDecorationLine: 'underline',
      }}
    />
  );
});
