import type { LinkingOptions } from '@react-navigation/native';
import type { RouteDefinition } from './defineRoute';
import { LINK_PREFIX } from './links';
import type { RootParamList } from './types';

const TAB_PATHS = {
  Feed: '',
  Jobs: 'jobs',
  Learn: 'learn',
  Console: 'console',
  Network: 'network',
  Chats: 'chats',
};

/** The first route goes under every linked screen, so that it always has a way back. */
export function createLinking(routes: RouteDefinition[]): LinkingOptions<RootParamList> {
  const screens = Object.fromEntries(
    routes.map(({ name, path }) => [name, name === 'Main' ? { screens: TAB_PATHS } : path]),
  );
  return {
    prefixes: [LINK_PREFIX],
    // A parameter becomes a segment of a document path, so it must not hold a slash.
    filter: (url) => !/%2f/i.test(url),
    config: { initialRouteName: routes[0]?.name, screens },
  };
}
