import path from "node:path";

const FIXTURES_DIRECTORY = process.env.GLASSINE_FIXTURES ?? "";

/** False when GLASSINE_FIXTURES is unset. Tests that read fixtures are then skipped. */
export const hasFixtures = FIXTURES_DIRECTORY !== "";

/** Returns a path under GLASSINE_FIXTURES, such as `getFixturePath("media/formats")`. */
export function getFixturePath(...segments: string[]): string {
  return path.resolve(FIXTURES_DIRECTORY, ...segments);
}
