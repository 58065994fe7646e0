/** The current week is unfinished, so only a rise is certain and only a rise draws attention. */
export const TREND_STYLES = {
  rising: { label: 'Rising', icon: 'arrow-top-right', tone: 'warning', lineColor: 'warning' },
  steady: {
    label: 'Steady so far',
    icon: 'arrow-right',
    tone: 'neutral',
    lineColor: 'textPrimary',
  },
  falling: {
    label: 'Falling so far',
    icon: 'arrow-bottom-right',
    tone: 'neutral',
    lineColor: 'textPrimary',
  },
} as const;
