import path from "node:path";

import { listFilesRecursively } from "../fakes/world/disk";
import { generateSampleLibrary } from "../samples/generate-sample-library";
import { getCachedBuild, hashFiles } from "./build-cache";

/** Resolves to the sample library. Its dates are relative to today, so it is generated once a day. */
export function getSampleLibraryDirectory(): Promise<string> {
  const now = new Date();
  const sourceHash = hashFiles(listFilesRecursively(path.join(__dirname, "../samples")));
  const key = [now.getFullYear(), now.getMonth() + 1, now.getDate(), sourceHash].join("-");
  return getCachedBuild("samples", key, (directory) => generateSampleLibrary(directory, now));
}
