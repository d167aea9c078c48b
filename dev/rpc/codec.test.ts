import { expect, test } from "vitest";

import { CodedError } from "../../src/device/errors";
import { RPC_OPTIONS } from "./codec";

test("an error keeps its code and message", () => {
  const bytes = RPC_OPTIONS.serialize(new CodedError("TAG_MISMATCH", "bad tag"));

  const error = RPC_OPTIONS.deserialize(bytes.slice().buffer);

  expect(error).toMatchObject({ code: "TAG_MISMATCH", message: "bad tag" });
});
