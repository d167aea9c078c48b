import { useState } from "react";
import type { ReactNode } from "react";

import { getCommandColor } from "../controls/command";
import type { Command } from "../controls/command";
import { Icon } from "../controls/Icon";
import type { IconName } from "../controls/Icon";
import { IconButton } from "../controls/IconButton";
import { ListRow } from "../controls/ListRow";
import { usePalette } from "../theme/theme";
import { Sheet } from "./Sheet";

export interface MenuCommand extends Command {
  /** For example the reason why the command is disabled. */
  description?: string;
}

interface MenuButtonProps {
  /** The button's accessible name and the menu's title. */
  label?: string;
  icon?: IconName;
  isFloating?: boolean;
  commands: readonly MenuCommand[];
}

/** An icon button that opens `commands` in a sheet. */
export function MenuButton({
  label = "More",
  icon = "ellipsis-horizontal",
  isFloating,
  commands,
}: MenuButtonProps): ReactNode {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  function runCommand(command: Command): void {
    setIsOpen(false);
    command.onPress();
  }

  return (
    <>
      <IconButton
        label={label}
        icon={icon}
        isFloating={isFloating}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          {commands.map((command) => (
            <ListRow
              key={command.label}
              title={command.label}
              description={command.description}
              color={getCommandColor(command)}
              leading={<Icon name={command.icon} color={palette[getCommandColor(command)]} />}
              isDisabled={command.isDisabled}
              onPress={() => runCommand(command)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
