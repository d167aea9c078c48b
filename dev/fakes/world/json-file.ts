import fs from "node:fs";
import path from "node:path";

/** Returns `defaultValue` when `filePath` does not exist. */
export function readJsonFile<Value>(filePath: string, defaultValue: Value): Value {
  return fs.existsSync(filePath)
    ? (JSON.parse(fs.readFileSync(filePath, "utf8")) as Value)
    : defaultValue;
}

export function writeFileAtomically(filePath: string, content: string | Uint8Array): void {
  const partialPath = `${filePath}~`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(partialPath, content);
  fs.renameSync(partialPath, filePath);
}

export function writeJsonFile(filePath: string, value: unknown): void {
  writeFileAtomically(filePath, JSON.stringify(value));
}
