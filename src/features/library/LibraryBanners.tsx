import type { ReactNode } from "react";
import { useStore } from "zustand";

import { BackupReminderBanner } from "../../actions/BackupReminderBanner";
import { Button } from "../../kit/controls/Button";
import { useIsAccessLimited } from "../../kit/hooks/use-library-state";
import { useServices } from "../../kit/hooks/use-services";
import { Banner } from "../../kit/layout/Banner";
import { requestFullAccess, selectMoreAssets } from "../../lib/library/media-access";

/** Explains why the library may be incomplete, and reminds of a backup that is due. */
export function LibraryBanners(): ReactNode {
  const services = useServices();
  const { library } = services;
  const isLimited = useIsAccessLimited();
  const hasFailed = useStore(library.store, (state) => state.listingStatus === "failed");
  return (
    <>
      {isLimited && (
        <Banner message="Glassine sees only the photos you selected.">
          <Button
            variant="bare"
            label="Select more"
            onPress={() => void selectMoreAssets(services)}
          />
          <Button
            variant="bare"
            label="Allow all"
            onPress={() => void requestFullAccess(services)}
          />
        </Banner>
      )}
      {hasFailed && (
        <Banner color="danger" message="The phone didn't list all your photos.">
          <Button variant="bare" label="Try again" onPress={() => void library.refreshAssets()} />
        </Banner>
      )}
      <BackupReminderBanner placement="library" />
    </>
  );
}
