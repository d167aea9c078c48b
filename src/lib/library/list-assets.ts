import type { Device } from "../../device/device";
import { CodedError } from "../../device/errors";
import type { MediaRef } from "../../device/media";

const FIRST_PAGE_SIZE = 120;
/** Each page reruns the whole native query, so large pages are cheaper in total. */
const PAGE_SIZE = 5000;
const MAX_ATTEMPT_COUNT = 3;

type PageListener = (assets: readonly MediaRef[]) => void;

async function listEveryPage({ media, system }: Device, onPage: PageListener): Promise<void> {
  let cursor: string | undefined;
  let expectedCount: number | undefined;
  do {
    await system.yieldToEventLoop();
    const page = await media.listAssets({ order: "insertion", pageSize: PAGE_SIZE, cursor });
    onPage(page.assets);
    expectedCount ??= page.totalCount;
    if (page.totalCount !== expectedCount) {
      const message = `totalCount changed from ${expectedCount} to ${page.totalCount} between pages.`;
      throw new CodedError("LISTING_CHANGED", message);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}

/**
 * Passes every asset to `onPage` at least once, starting with a small page of the newest. Resolves
 * only after a complete listing. A change between pages can skip assets, so it restarts the listing.
 */
export async function listAllAssets(device: Device, onPage: PageListener): Promise<void> {
  const firstPage = await device.media.listAssets({
    order: "creationTime",
    pageSize: FIRST_PAGE_SIZE,
  });
  onPage(firstPage.assets);
  if (firstPage.nextCursor === null) return;

  for (let attempt = 1; ; attempt += 1) {
    try {
      return await listEveryPage(device, onPage);
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
