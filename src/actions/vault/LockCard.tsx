import { useCallback, useEffect, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { SecurityLevel } from "../../device/authenticator";
import { hasErrorCode } from "../../device/errors";
import { AlertText } from "../../kit/controls/AlertText";
import { Button } from "../../kit/controls/Button";
import { Icon } from "../../kit/controls/Icon";
import { Text } from "../../kit/controls/Text";
import { useAppState } from "../../kit/hooks/use-app-state";
import { useServices } from "../../kit/hooks/use-services";
import { ScrollContent } from "../../kit/layout/ScrollContent";
import { radius, size, space } from "../../kit/theme/metrics";
import { createThemedStyles } from "../../kit/theme/themed-styles";
import type { UnlockMethod } from "../../lib/vault/keys/key-manager";
import { describeUnlockError } from "../../lib/vault/vault-errors";

const LOCKED_TEXT = {
  title: "Vault is locked",
  message: "Confirm it's you to see your hidden photos and videos.",
};
const NO_SCREEN_LOCK_TEXT = {
  title: "Set a screen lock first",
  message:
    "Without a screen lock, anyone holding this phone could open the vault. Set one in system " +
    "Settings, then come back. Anything already hidden is kept.",
};

/** Queries again on each return to the app, because the owner changes it in system Settings. */
function useSecurityLevel(): SecurityLevel | null {
  const { authenticator } = useServices().device;
  const isActive = useAppState() === "active";
  const [securityLevel, setSecurityLevel] = useState<SecurityLevel | null>(null);
  useEffect(() => {
    if (!isActive) return;
    authenticator.getSecurityLevel().then(setSecurityLevel, () => setSecurityLevel(null));
  }, [authenticator, isActive]);
  return securityLevel;
}

export function LockCard({ promptsOnMount }: { promptsOnMount: boolean }): ReactNode {
  const styles = useStyles();
  const { vault } = useServices();
  const securityLevel = useSecurityLevel();
  const [errorText, setErrorText] = useState<string | null>(null);

  const showError = useCallback((error: unknown) => {
    // The card itself explains a missing screen lock.
    setErrorText(hasErrorCode(error, "NO_SCREEN_LOCK") ? null : describeUnlockError(error));
  }, []);

  useEffect(() => {
    if (promptsOnMount) vault.unlock().catch(showError);
  }, [promptsOnMount, showError, vault]);

  function unlockVault(method: UnlockMethod): void {
    setErrorText(null);
    vault.unlock(method).catch(showError);
  }

  const { title, message } = securityLevel === "none" ? NO_SCREEN_LOCK_TEXT : LOCKED_TEXT;
  return (
    <ScrollContent contentStyle={styles.content}>
      <View style={styles.card}>
        <Icon name="lock-closed-outline" size={space.xxl} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
        {errorText !== null && <AlertText isCentered>{errorText}</AlertText>}
        {securityLevel !== "none" && (
          <View style={styles.buttons}>
            <Button variant="filled" label="Unlock" onPress={() => unlockVault("biometric")} />
            {securityLevel === "strongBiometric" && (
              <Button variant="bare" label="Use passcode" onPress={() => unlockVault("passcode")} />
            )}
          </View>
        )}
      </View>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { justifyContent: "center", maxWidth: size.maxCardWidth, padding: space.page },
  card: {
    alignItems: "center",
    gap: space.sm,
    padding: space.xl,
    backgroundColor: palette.surfaceRaised,
    borderRadius: radius.container,
  },
  buttons: { alignSelf: "stretch", gap: space.xs, marginTop: space.md },
}));
