import readline from "node:readline";

/** Reads one line of standard input, without echo on a terminal. Resolves to null at its end. */
export async function readPassword(): Promise<string | null> {
  const { stdin, stderr } = process;
  // In terminal mode readline turns the terminal's echo off, and with no `output` it adds none.
  const lines = readline.createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) stderr.write("Password: ");
  try {
    const line = await lines[Symbol.asyncIterator]().next();
    return line.done ? null : line.value;
  } finally {
    lines.close();
    if (stdin.isTTY) stderr.write("\n");
  }
}
