import type { TextStyle } from "react-native";

/** Each weight is its own family, because Android does not pick a loaded font by `fontWeight`. */
export const fontFamily = {
  regular: "InstrumentSans_400Regular",
  semibold: "InstrumentSans_600SemiBold",
} as const;

export const MAX_FONT_SCALE = 1.35;

export const textStyles = {
  display: { fontFamily: fontFamily.semibold, fontSize: 27, lineHeight: 31, letterSpacing: -0.5 },
  title: { fontFamily: fontFamily.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  micro: {
    fontFamily: fontFamily.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.66,
    textTransform: "uppercase",
  },
  /** Labels under icons and on tiles. */
  caption: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 15 },
  reading: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 28 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  note: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
