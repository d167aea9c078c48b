import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { MediaRef } from "../../device/media";
import { useKeepAwake } from "../../kit/hooks/use-keep-awake";
import { useIsAccessLimited } from "../../kit/hooks/use-library-state";
import { useServices } from "../../kit/hooks/use-services";
import { Banner } from "../../kit/layout/Banner";
import { Header } from "../../kit/layout/Header";
import { Screen } from "../../kit/layout/Screen";
import { createCleaner } from "../../lib/cleaner/cleaner";
import type { CleanerCategory } from "../../lib/cleaner/reclaimable-bytes";
import { requestCleanup } from "../../lib/cleaner/review/cleanup";
import { createSelection } from "../../lib/grid/selection";
import { CleanerOverview } from "./CleanerOverview";
import { CleanupBar } from "./CleanupBar";
import { EmptyCategory } from "./EmptyCategory";
import { FileGrid, FileGridButtons } from "./FileGrid";
import { GroupList, GroupListButton } from "./GroupList";
import { ScanStatus } from "./ScanStatus";

export function CleanerScreen(): ReactNode {
  const services = useServices();
  const [cleaner] = useState(() => createCleaner(services));
  const [fileSelection] = useState(createSelection<MediaRef>);
  const [category, setCategory] = useState<CleanerCategory>("duplicates");
  const fileResults = useStore(cleaner.fileScan.results);
  const similarGroups = useStore(cleaner.similarScan.results);
  const isLimited = useIsAccessLimited();
  const isScanningFiles = useStore(cleaner.fileScan.job, (job) => job.status === "running");
  const isScanningPhotos = useStore(cleaner.similarScan.job, (job) => job.status === "running");

  useKeepAwake(isScanningFiles || isScanningPhotos);
  useEffect(() => {
    void cleaner.open();
    // Android reports no edits, so only a new listing shows which cached hashes are void.
    void services.library.refreshAssets();
    return () => void cleaner.close();
  }, [cleaner, services]);

  const isSimilar = category === "similar";
  const isGrouped = category === "duplicates" || category === "similar";
  const scan = isSimilar ? cleaner.similarScan : cleaner.fileScan;
  const review = isSimilar ? cleaner.similarReview : cleaner.duplicateReview;
  const selection = isGrouped ? review.selection : fileSelection;
  const groupsByCategory = {
    duplicates: fileResults?.duplicateGroups ?? [],
    similar: similarGroups ?? [],
  };
  const groups = isGrouped ? groupsByCategory[category] : [];
  const files = isGrouped ? [] : (fileResults?.[category] ?? []);

  async function moveSelectionToTrash(): Promise<void> {
    const assets = selection.getSelectedItems();
    const request = {
      assets,
      duplicateGroups: groupsByCategory.duplicates,
      reviewedGroups: groups,
    };
    if (await requestCleanup(services, request)) review.forgetChoices(assets);
  }

  const isEmpty = groups.length === 0 && files.length === 0;
  const header = (
    <Header title="Cleaner">
      {groups.length > 0 && <GroupListButton review={review} />}
      {files.length > 0 && <FileGridButtons assets={files} selection={selection} />}
    </Header>
  );
  const footer = !isEmpty && (
    <CleanupBar selection={selection} groups={groups} onPress={() => void moveSelectionToTrash()} />
  );
  const results = isGrouped ? (
    <GroupList key={category} category={category} groups={groups} review={review} />
  ) : (
    <FileGrid key={category} category={category} assets={files} selection={selection} />
  );

  return (
    <Screen header={header} footer={footer}>
      <CleanerOverview cleaner={cleaner} category={category} onChangeCategory={setCategory} />
      {isLimited && <Banner message="These results cover only the items you selected." />}
      <ScanStatus scan={scan} noun={isSimilar ? "photo" : "item"} />
      {isEmpty ? <EmptyCategory category={category} scan={scan} /> : results}
    </Screen>
  );
}
