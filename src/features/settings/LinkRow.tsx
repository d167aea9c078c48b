import type { ReactNode } from "react";

import { Icon } from "../../kit/controls/Icon";
import { ListRow } from "../../kit/controls/ListRow";
import { size } from "../../kit/theme/metrics";
import { usePalette } from "../../kit/theme/theme";

interface LinkRowProps {
  title: string;
  description?: string;
  /** True when the row opens the system's interface instead of a screen of the app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function LinkRow({ isExternal, ...rowProps }: LinkRowProps): ReactNode {
  const { textTertiary } = usePalette();
  const iconName = isExternal ? "open-outline" : "chevron-forward-outline";
  return (
    <ListRow
      trailing={<Icon name={iconName} size={size.smallIcon} color={textTertiary} />}
      {...rowProps}
    />
  );
}
