import {
  getPathFromState,
  LinkingContext,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useStableCallback } from '../queries/core/useStableCallback';
import { refreshPushSubject } from '../queries/notifications/refreshPushSubject';
import type { PushMessage } from '../services/types';
import { useOpenLink } from './useOpenLink';

/** Registers for pushes, refreshes the subject of each and shows it in the tray, and opens the subject of a tapped one. */
export function usePushMessages(): void {
  const { pushService, localNotifier, crashReporter } = useServices();
  const container = use(NavigationContainerRefContext);
  const { options } = use(LinkingContext);
  const queryClient = useQueryClient();
  const openLink = useOpenLink();

  const isSubjectOnScreen = useStableCallback((message: PushMessage) => {
    const route = container?.getCurrentRoute();
    const path = route && getPathFromState({ routes: [route] }, options?.config).split('?')[0];
    return AppState.currentState !== 'background' && path === `/${message.link}`;
  });

  useEffect(() => {
    const reportError = (error: unknown): void => crashReporter.reportError(error);
    const stopMessages = pushService.onMessage((message) => {
      refreshPushSubject(queryClient, message.link);
      if (!isSubjectOnScreen(message)) localNotifier.show(message).catch(reportError);
    });
    pushService.register().catch(reportError);
    localNotifier.requestPermission().catch(reportError);
    return stopMessages;
  }, [crashReporter, isSubjectOnScreen, localNotifier, pushService, queryClient]);

  useEffect(() => localNotifier.onOpen(openLink), [localNotifier, openLink]);
}
