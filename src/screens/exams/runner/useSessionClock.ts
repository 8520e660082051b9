import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../../components/toast';
import { i18n } from '../../../i18n';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { startTicker } from './ticker';

/** Runs the clock of the current section or break while the runner is the visible screen. */
export function useSessionClock(store: SessionStore): void {
  const isFocused = useIsFocused();
  const phase = useSessionValue(store, ({ progress }) => progress.phase);

  useEffect(() => {
    if (!isFocused || (phase !== 'questions' && phase !== 'break')) return undefined;
    return startTicker((elapsedMs) => {
      const { progress, clock } = store.getSession();
      // The last report of a stopped ticker belongs to the phase that has just ended.
      if (progress.phase !== phase) return;
      if (phase === 'questions' && elapsedMs >= clock.remainingMs)
        showToast(i18n.t('exams.runner.timeUp'));
      store.dispatch({ type: 'tick', elapsedMs });
    });
  }, [isFocused, phase, store]);
}
