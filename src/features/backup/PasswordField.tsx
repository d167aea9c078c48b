import { useState } from "react";
import type { ComponentProps, ReactNode } from "react";

import { IconButton } from "../../kit/controls/IconButton";
import { TextField } from "../../kit/controls/TextField";
import { useServices } from "../../kit/hooks/use-services";

/** With the default keyboard, Android would learn the password and iOS would curl its quotes. */
const VISIBLE_KEYBOARD_TYPES = { android: "visible-password", ios: "ascii-capable" } as const;

export function PasswordField(props: ComponentProps<typeof TextField>): ReactNode {
  const { os } = useServices().device.system;
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPES[os] : "default"}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide characters" : "Show characters"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
