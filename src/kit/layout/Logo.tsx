import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";

import darkMark from "../../../assets/splash-icon-dark.png";
import lightMark from "../../../assets/splash-icon.png";

export function Logo({ size }: { size: number }): ReactNode {
  const source = useTheme().dark ? darkMark : lightMark;
  return <Image source={source} accessibilityLabel="" style={{ width: size, height: size }} />;
}
