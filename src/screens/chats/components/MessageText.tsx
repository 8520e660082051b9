import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { LinkParser, type LinkMatcher } from 'react-native-gifted-chat';
import { AppText } from '../../../components/AppText';
import { showErrorToast } from '../../../components/toast';
import { useTheme } from '../../../context/ThemeContext';
import { typography } from '../../../theme/typography';

// The library's own matchers also link "1,500,000" and "Node.js", and keep a closing full stop.
const WEB_LINK_PATTERN = /https?:\/\/[^\s<>"]*[^\s<>".,!?:;)»”']/gi;

function openLink(link: string): void {
  // A phone's keyboard capitalises the scheme, and Android matches it case-sensitively.
  const url = link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  Linking.openURL(url).catch(showErrorToast);
}

interface MessageTextProps {
  text: string;
  /** On the sender's blue bubble. */
  isFilled: boolean;
  /** A link takes the touch from its bubble, so it opens the bubble's menu itself. */
  onLongPress: () => void;
}

export function MessageText({ text, isFilled, onLongPress }: MessageTextProps): ReactElement {
  const { colors } = useTheme();
  const webLinkMatcher: LinkMatcher = {
    type: 'url',
    pattern: WEB_LINK_PATTERN,
    renderLink: (link, _url, index) => (
      <AppText
        key={index}
        role="link"
        color={isFilled ? 'onPrimary' : 'primary'}
        style={{ textDecorationLine: 'underline' }}
        onPress={() => openLink(link)}
        onLongPress={onLongPress}
      >
        {link}
      </AppText>
    ),
  };
  return (
    <LinkParser
      text={text}
      matchers={[webLinkMatcher]}
      email={false}
      phone={false}
      textStyle={[typography.body, { color: isFilled ? colors.onPrimary : colors.text }]}
    />
  );
}
