import { useState } from "react";
import type { ReactNode } from "react";

import { Chip } from "../../kit/controls/Chip";
import { Sheet } from "../../kit/overlays/Sheet";

interface SheetChipProps {
  title: string;
  /** Replaces `title` on the chip while the filter is set. */
  valueLabel: string | undefined;
  renderOptions: (closeSheet: () => void) => ReactNode;
}

/** A filter chip whose value is picked in a sheet. */
export function SheetChip({ title, valueLabel, renderOptions }: SheetChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={valueLabel ?? title}
        isSelected={valueLabel !== undefined}
        trailingIcon="chevron-down-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onDismiss={closeSheet}>
          {renderOptions(closeSheet)}
        </Sheet>
      )}
    </>
  );
}
