import fs from "node:fs/promises";
import path from "node:path";

import { BackupError, DAMAGED_BACKUP_TEXT } from "../../src/lib/backup/format/backup-error";
import { openBackup } from "../../src/lib/backup/format/backup-reader";
import { describeImportCounts } from "../../src/lib/backup/import-counts";
import { sanitizeFilename } from "../../src/lib/files/filenames";
import { nodeCodecs } from "./node-codecs";
import { OutputDirectory } from "./output-directory";
import { readPassword } from "./read-password";

const USAGE = `Usage: npm run open-backup -- FILE FOLDER

Decrypts the vault backup FILE into FOLDER. No file is overwritten.
Type the password at the prompt, or pass it as a line on standard input.`;

const EXIT_CODES = { success: 0, failure: 1, usage: 2 };

/** Resolves to true when the backup was whole. */
async function extractBackup(file: fs.FileHandle, output: OutputDirectory): Promise<boolean> {
  const backup = await openBackup(nodeCodecs, async (maxByteCount) => {
    const { buffer, bytesRead } = await file.read({ buffer: new Uint8Array(maxByteCount) });
    return buffer.subarray(0, bytesRead);
  });
  const password = await readPassword();
  if (password === null) throw new Error("No password was entered.");

  const counts = { restored: 0, skipped: 0 };
  const report = await backup.readItems(password, {
    onItem: async (meta, streamContent) => {
      counts[await output.saveItem(meta, streamContent)] += 1;
    },
    onDamage: () => console.error(DAMAGED_BACKUP_TEXT),
  });
  for (const name of report.damagedNames) console.error(`Damaged: ${sanitizeFilename(name)}`);
  if (report.intactCount + report.damagedCount > 0) {
    const { restored: restoredCount, skipped: skippedCount } = counts;
    console.log(describeImportCounts({ ...report, restoredCount, skippedCount }));
  }
  return report.isWhole;
}

async function main(args: readonly string[]): Promise<number> {
  if (args.includes("--help") || args.includes("-h")) {
    console.log(USAGE);
    return EXIT_CODES.success;
  }
  // npm runs scripts in the project's root, and puts the caller's directory in INIT_CWD.
  const [filePath, directory] = args.map((arg) => path.resolve(process.env.INIT_CWD ?? "", arg));
  if (!filePath || !directory || args.length > 2) {
    console.error(USAGE);
    return EXIT_CODES.usage;
  }

  const output = new OutputDirectory(directory);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.once(signal, () => {
      output.deletePartialFile();
      process.kill(process.pid, signal);
    });
  }
  const file = await fs.open(filePath);
  try {
    if ((await file.stat()).isDirectory()) throw new Error(`${filePath} is a folder.\n\n${USAGE}`);
    return (await extractBackup(file, output)) ? EXIT_CODES.success : EXIT_CODES.failure;
  } finally {
    await file.close();
  }
}

main(process.argv.slice(2)).then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: Error) => {
    console.error(error instanceof BackupError ? error.userMessage : error.message);
    process.exitCode = EXIT_CODES.failure;
  },
);
