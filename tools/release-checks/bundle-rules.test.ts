import { expect, test } from "vitest";

import { findBundleViolations } from "./bundle-rules";

test("accepts a dependency's own dev directory", () => {
  expect(findBundleViolations(["/index.ts", "/node_modules/a/dev/b.js"], 7_750_000)).toEqual([]);
});

test.each(["/dev/index.ts", "/test/helper.ts", "/src/lib/a.test.ts"])("reports %s", (source) => {
  expect(findBundleViolations(["/index.ts", source], 1)).toEqual([`${source} is development code`]);
});

test("reports bytecode over 7.75 MB", () => {
  expect(findBundleViolations(["/index.ts"], 7_750_001)).toEqual([
    expect.stringContaining("over the limit"),
  ]);
});

test("reports a source map with an unexpected path format", () => {
  expect(findBundleViolations(["/home/app/index.ts"], 1)).toEqual([
    "/index.ts is missing from the source map",
  ]);
});
