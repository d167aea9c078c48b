import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { createBackupBytes, PASSWORD } from "../../test/backup-files";
import { createTemporaryDirectory } from "../../test/test-phone";

const FIRST_ITEM = { originalName: "a.jpg", bytes: Buffer.from("first") };
const SECOND_ITEM = { originalName: "b.jpg", bytes: Buffer.from("second") };

function createWorkspace(backup: Buffer | string) {
  const directory = createTemporaryDirectory();
  const outputDirectory = path.join(directory, "out");
  fs.writeFileSync(path.join(directory, "backup.json"), backup);
  fs.mkdirSync(outputDirectory);
  return {
    outputDirectory,
    runCommand: (input = `${PASSWORD}\n`) =>
      spawnSync(
        process.execPath,
        ["--import", "tsx", path.join(__dirname, "cli.ts"), "backup.json", "out"],
        { input, encoding: "utf8", env: { ...process.env, INIT_CWD: directory } },
      ),
    readOutput: () =>
      Object.fromEntries(
        fs
          .readdirSync(outputDirectory)
          .map((name) => [name, fs.readFileSync(path.join(outputDirectory, name), "utf8")]),
      ),
  };
}

test("writes each item with its name and date", async () => {
  const createdAt = Date.UTC(2019, 2, 14);
  const workspace = createWorkspace(
    await createBackupBytes([{ ...FIRST_ITEM, createdAt }, SECOND_ITEM]),
  );
  expect(workspace.runCommand().status).toBe(0);
  expect(workspace.readOutput()).toEqual({ "a.jpg": "first", "b.jpg": "second" });
  expect(fs.statSync(path.join(workspace.outputDirectory, "a.jpg")).mtimeMs).toBe(createdAt);
});

test("keeps the password's spaces and drops its CRLF", async () => {
  const workspace = createWorkspace(
    await createBackupBytes([FIRST_ITEM], { password: " two words " }),
  );
  expect(workspace.runCommand(" two words \r\n").status).toBe(0);
});

test("fails and writes nothing with a wrong password", async () => {
  const workspace = createWorkspace(await createBackupBytes([FIRST_ITEM]));
  expect(workspace.runCommand("sunflower8\n")).toMatchObject({
    status: 1,
    stderr: "Password incorrect or file damaged\n",
  });
  expect(workspace.readOutput()).toEqual({});
});

test("fails but keeps the intact items of a truncated backup", async () => {
  const backup = await createBackupBytes([FIRST_ITEM, SECOND_ITEM]);
  const workspace = createWorkspace(backup.subarray(0, -20));
  expect(workspace.runCommand()).toMatchObject({
    status: 1,
    stderr: "Password incorrect or file damaged\nDamaged: b.jpg\n",
  });
  expect(workspace.readOutput()).toEqual({ "a.jpg": "first" });
});

test("numbers a name that another file has, and skips an identical file", async () => {
  const workspace = createWorkspace(await createBackupBytes([FIRST_ITEM, SECOND_ITEM]));
  fs.writeFileSync(path.join(workspace.outputDirectory, "a.jpg"), "other");
  fs.writeFileSync(path.join(workspace.outputDirectory, "b.jpg"), "second");
  expect(workspace.runCommand().stdout).toBe("1 restored, 1 skipped, 0 damaged\n");
  expect(workspace.readOutput()).toEqual({
    "a.jpg": "other",
    "a (1).jpg": "first",
    "b.jpg": "second",
  });
});

test("never lets originalName choose a directory", async () => {
  const workspace = createWorkspace(
    await createBackupBytes([{ ...FIRST_ITEM, originalName: "../up.jpg" }]),
  );
  workspace.runCommand();
  expect(workspace.readOutput()).toEqual({ "_._up.jpg": "first" });
});

test("names another kind of file before asking for a password", () => {
  const { status, stderr } = createWorkspace('{"name":"notes"}').runCommand("");
  expect(status).toBe(1);
  expect(stderr).toContain("not a vault backup");
});
