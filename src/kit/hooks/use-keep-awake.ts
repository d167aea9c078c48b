import { useEffect } from "react";

import { useServices } from "./use-services";

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.acquire() : undefined), [keepAwake, isEnabled]);
}
