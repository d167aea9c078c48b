import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { hasErrorCode } from "../src/device/errors";
import { createFakePhone } from "./fakes/phone";
import { startMetro } from "./host/metro";
import { type DevOptions, parseOptions, USAGE } from "./host/options";
import { getSampleLibraryDirectory } from "./host/sample-cache";
import { startDevHost } from "./host/server";

function createTemporaryStateDirectory(): string {
  const directory = fs.mkdtempSync(path.join(tmpdir(), "glassine-dev-"));
  process.on("exit", () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** The state keeps its own copy, so its library stays the same on later days. */
async function installSampleLibrary(stateDirectory: string): Promise<string> {
  const samplesDirectory = path.join(stateDirectory, "samples");
  if (!fs.existsSync(samplesDirectory)) {
    console.log("Preparing the sample library");
    const partialDirectory = `${samplesDirectory}-partial`;
    const copyOptions = { recursive: true, preserveTimestamps: true };
    fs.cpSync(await getSampleLibraryDirectory(), partialDirectory, copyOptions);
    fs.renameSync(partialDirectory, samplesDirectory);
  }
  return samplesDirectory;
}

async function runDevHost(options: DevOptions): Promise<void> {
  const { os, itemCount, port } = options;
  const metro = await startMetro();
  const stateDirectory = options.stateDirectory ?? createTemporaryStateDirectory();
  const photosDirectory = options.photosDirectory ?? (await installSampleLibrary(stateDirectory));
  const phone = await createFakePhone({ os, stateDirectory, photosDirectory, itemCount });
  console.log("Bundling the app");
  await metro.waitUntilReady();
  const host = await startDevHost(phone, metro, port).catch((error: unknown) => {
    throw hasErrorCode(error, "EADDRINUSE") ? new Error(`--port ${port} is already in use`) : error;
  });

  const retention = options.stateDirectory ? "" : " (deleted on exit; --state DIR keeps it)";
  console.log(`Phone state: ${stateDirectory}${retention}`);
  console.log(`\nGlassine is running at ${host.url}\n`);
  await metro.waitForExit();
  throw new Error("Metro exited unexpectedly");
}

async function main(): Promise<void> {
  // Calling `process.exit` runs the "exit" listeners, which end Metro and delete temporary state.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));
  // npm runs scripts in the project directory, and keeps the user's own in INIT_CWD.
  const options = parseOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (options.showsHelp) console.log(USAGE);
  else await runDevHost(options);
}

main().catch((error: unknown) => {
  console.error(`Error: ${error instanceof Error ? error.message : String(error)}`);
  console.error('Run "npm run dev -- --help" for the options.');
  process.exit(1);
});
