export const STAGE_STYLES = {
  submitted: { tone: 'neutral', icon: 'send-outline' },
  viewed: { tone: 'amber', icon: 'eye-outline' },
  shortlisted: { tone: 'violet', icon: 'star-outline' },
  interview: { tone: 'blue', icon: 'calendar-clock-outline' },
  offered: { tone: 'green', icon: 'handshake-outline' },
  rejected: { tone: 'red', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
} as const;
