import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,tools,plugins,test}/**/*.test.ts"],
    testTimeout: 60_000,
  },
});
