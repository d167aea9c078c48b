export const lightPalette = {
  background: "#FDFDFC",
  surfaceRaised: "#F5F4F2",
  surfaceRecessed: "#F9F8F6",
  /** Dialogs, sheets and floating controls. */
  surfaceOverlay: "#FDFDFC",
  /** The fill of a selected segment or chip. */
  selection: "rgba(20,20,20,0.08)",
  text: "#141414",
  textSecondary: "#5A5A58",
  textTertiary: "#6C6C69",
  textDisabled: "#9C9C99",
  divider: "#EFEEEB",
  border: "#E5E4E1",
  placeholder: "#E4E3E0",
  danger: "#9A3B2E",
  warning: "#7C5619",
  success: "#3A6540",
  link: "#2D4BA8",
  scrim: "rgba(26,24,21,0.3)",
};

export type Palette = typeof lightPalette;

export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: "#0E0E0E",
  surfaceRaised: "#171716",
  surfaceRecessed: "#121211",
  surfaceOverlay: "#171716",
  selection: "rgba(237,237,236,0.12)",
  text: "#EDEDEC",
  textSecondary: "#9A9A98",
  textTertiary: "#878785",
  textDisabled: "#565654",
  divider: "#1B1B1A",
  border: "#232322",
  placeholder: "#1E1E1D",
  danger: "#E08878",
  warning: "#D9A75B",
  success: "#7FB588",
  link: "#9DB0F0",
  scrim: "rgba(0,0,0,0.62)",
};

/** The viewer, the editor and the slideshow use this palette in both system themes. */
export const viewerPalette: Palette = {
  ...darkPalette,
  background: "#0B0B0B",
  surfaceRaised: "#1A1A19",
  surfaceOverlay: "#1A1A19",
  divider: "#2A2A29",
  border: "#2A2A29",
};

/** For text and icons drawn on a photo, in any theme. */
export const onPhotoColors = {
  foreground: "#FFFFFF",
  background: "rgba(0,0,0,0.62)",
  faintBackground: "rgba(0,0,0,0.25)",
};
