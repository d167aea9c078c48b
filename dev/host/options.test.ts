import fs from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { createTemporaryDirectory } from "../../test/test-phone";
import { parseOptions } from "./options";

test.each([
  ["--os windows", '--os must be "android" or "ios"'],
  ["--port 70000", "--port must be an integer"],
  ["--items many", "--items must be an integer"],
  ["--photos missing", "--photos directory does not exist"],
  ["--photos . --state state", "must not contain each other"],
  ["--photo .", "Unknown option '--photo'"],
])("%s is rejected", (commandLine, expectedMessage) => {
  expect(() => parseOptions(commandLine.split(" "), createTemporaryDirectory())).toThrow(
    expectedMessage,
  );
});

test("a relative path starts at the working directory", () => {
  const workingDirectory = fs.realpathSync(createTemporaryDirectory());

  const { stateDirectory } = parseOptions(["--state", "phone"], workingDirectory);

  expect(stateDirectory).toBe(path.join(workingDirectory, "phone"));
});
