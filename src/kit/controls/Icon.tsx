import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { size } from "../theme/metrics";
import { usePalette } from "../theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  /** Defaults to the palette's text color. */
  color?: string;
  size?: number;
}

/** A decorative glyph. The control that contains it carries the accessible name. */
export function Icon({ name, color, size: iconSize = size.icon }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={iconSize} color={color ?? palette.text} />;
}
