import type { ReactNode } from "react";
import { Switch } from "react-native-paper";

import { usePalette } from "../theme/theme";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch. The whole row is its touch target; screen readers focus the switch itself. */
export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      accessible={false}
      role="group"
      title={title}
      description={description}
      onPress={() => onChange(!isOn)}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          color={palette.textSecondary}
        />
      }
    />
  );
}
