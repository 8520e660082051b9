import { StackActions, useLinkBuilder, useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { useStableCallback } from '../queries/core/useStableCallback';

const navigateActionSchema = z.object({
  payload: z.object({ name: z.string(), params: z.looseObject({}).optional() }),
});

/** Opens a deep-link path, such as `jobs/abc`, above the current screen. */
export function useOpenLink(): (link: string) => void {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  return useStableCallback((link: string) => {
    const { name, params } = navigateActionSchema.parse(buildAction(`/${link}`)).payload;
    // Navigating would reuse an open screen of the same name, with the state of another subject.
    navigation.dispatch(
      name === 'Main' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
  });
}
