import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface LayoutSize {
  width: number;
  height: number;
}

/** Returns a view's latest non-empty size, null before its first layout, and its `onLayout`. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
  const [layoutSize, setLayoutSize] = useState<LayoutSize | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setLayoutSize({ width, height });
  }, []);
  return [layoutSize, handleLayout];
}
