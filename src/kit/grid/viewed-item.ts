import { useFocusEffect, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useAppNavigation } from "../routes";

/** The id of a viewer's current item, by the route key of the screen that opened the viewer. */
const viewedItemIds = new Map<string, string>();

export function useRecordViewedItem(itemId: string): void {
  const navigation = useAppNavigation();
  const [openerKey] = useState(() => navigation.getState().routes.at(-2)?.key);

  useEffect(() => {
    if (openerKey !== undefined) viewedItemIds.set(openerKey, itemId);
  }, [openerKey, itemId]);
}

/** Calls `onClose` with the last item's id when a viewer that this screen opened closes. */
export function useViewerClose(onClose: (itemId: string) => void): void {
  const { key } = useRoute();

  useFocusEffect(
    useCallback(() => {
      const itemId = viewedItemIds.get(key);
      viewedItemIds.delete(key);
      if (itemId !== undefined) onClose(itemId);
    }, [key, onClose]),
  );
}
