import type { BirpcReturn } from "birpc";

import type { PanelHostFunctions, PanelPageFunctions, PhoneSnapshot } from "../../rpc/protocol";

export interface PanelProps {
  /** A function rather than birpc's proxy, on which React's inspection of props would make calls. */
  callHost: BirpcReturn<PanelHostFunctions, PanelPageFunctions>["$call"];
  snapshot: PhoneSnapshot;
}
