import type { ReactNode } from "react";

import { Button } from "../../kit/controls/Button";
import { useAppNavigation } from "../../kit/routes";

export function ImportBackupButton({ variant }: { variant: "filled" | "outlined" }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      label="Import backup"
      onPress={() => navigation.navigate("BackupImport")}
    />
  );
}
