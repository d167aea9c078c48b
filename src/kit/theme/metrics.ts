export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 18 } as const;

export const radius = { detail: 4, control: 7, container: 12, round: 999 } as const;

export const size = {
  border: 1,
  icon: 22,
  smallIcon: 16,
  touchTarget: 44,
  bar: 56,
  /** The bottom padding that lets a list scroll clear of floating controls. */
  floatingControlsInset: 68,
  /** Dialogs, cards and empty states. */
  maxCardWidth: 400,
  /** Forms, sheets and running text on a tablet. */
  maxContentWidth: 600,
} as const;

export const durationMs = { change: 140, entrance: 280 } as const;

export const PRESSED_OPACITY = 0.6;

export const OVERLAY_SHADOW = "0 12px 32px rgba(0,0,0,0.2)";
