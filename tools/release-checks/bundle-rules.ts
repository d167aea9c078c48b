const MAX_BYTECODE_BYTES = 7_750_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|tools)\/|^\/src\/.*\.test\.tsx?$/;

/** `sources` are the source map's paths, which start with "/" at the project root. */
export function findBundleViolations(sources: string[], bytecodeBytes: number): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `${source} is development code`);
  // Without this, a change of path format would let every source pass.
  if (!sources.includes("/index.ts")) violations.push("/index.ts is missing from the source map");
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode is ${bytecodeBytes} bytes, over the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
