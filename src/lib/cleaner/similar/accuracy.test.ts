import fs from "node:fs";

import { expect, test } from "vitest";

import { getFixturePath, hasFixtures } from "../../../../test/fixtures";
import { createPhotoVariants } from "../../../../test/photo-variants";
import { listSimilar, scanLibrary } from "../../../../test/test-cleaner";
import { MS_PER_DAY } from "../../format/calendar";

interface ScenicFile {
  name: string;
  relatedGroup: string | null;
}

const MIN_RECALLS = { resized: 0.98, recompressed: 0.98, shifted: 0.9, cropped: 0.9, turned: 0.9 };

test.skipIf(!hasFixtures)(
  "Similar finds altered copies of real photos and groups no unrelated ones",
  async () => {
    const manifest = fs.readFileSync(getFixturePath("media/scenic/manifest.json"), "utf8");
    const { files } = JSON.parse(manifest) as { files: ScenicFile[] };
    const inputsByFile = await Promise.all(
      files.map(async ({ name }) => {
        const original = fs.readFileSync(getFixturePath("media/scenic", name));
        const variants = Object.entries({ original, ...(await createPhotoVariants(original)) });
        return variants.map(([kind, bytes]) => ({ filename: `${kind}_${name}`, bytes }));
      }),
    );
    // Sorting by kind dates each copy far from its original, so only the band index can pair them.
    const inputs = inputsByFile
      .flat()
      .sort((first, second) => first.filename.localeCompare(second.filename))
      .map((input, index) => ({ ...input, creationTime: (index + 1) * MS_PER_DAY }));
    const { cleaner } = await scanLibrary(inputs);

    await cleaner.similarScan.start();

    const groups = listSimilar(cleaner);
    for (const [kind, minRecall] of Object.entries(MIN_RECALLS)) {
      const foundFiles = files.filter(({ name }) =>
        groups.some(
          (group) => group.includes(`original_${name}`) && group.includes(`${kind}_${name}`),
        ),
      );
      expect
        .soft(foundFiles.length / files.length, `recall of ${kind}`)
        .toBeGreaterThanOrEqual(minRecall);
    }
    const subjects = new Map(files.map(({ name, relatedGroup }) => [name, relatedGroup ?? name]));
    const getSubject = (filename: string) => subjects.get(filename.replace(/^[a-z]+_/, ""));
    expect(groups.filter((group) => new Set(group.map(getSubject)).size > 1)).toEqual([]);
  },
  180_000,
);
