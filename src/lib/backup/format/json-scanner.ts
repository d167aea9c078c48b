import { createDamageError } from "./backup-error";

const WHITESPACE_PATTERN = /[ \t\r\n]*/y;
/** String content up to the closing quote, or up to an escape that is incomplete or invalid. */
const STRING_CONTENT_PATTERN = /(?:[^"\\]+|\\u[\da-fA-F]{4}|\\[^u])*/y;
/** A string, a number or literal, or one structural character. */
const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"|[\w.+-]+|[{}[\]:,]/y;
const MAX_ESCAPE_LENGTH = String.raw`\u0000`.length;
/** How many consumed characters stay buffered, so that `skipToKey` can search them again. */
const LOOKBEHIND_LENGTH = 2048;

function matchAt(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? "";
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamageError("A value is not valid JSON.");
  }
}

/** Reads JSON text in flat memory. Invalid syntax rejects with code "BACKUP_DAMAGED". */
export class JsonScanner {
  private readonly readText: () => Promise<string>;
  private buffer = "";
  /** The index in `buffer` of the next unread character. */
  private index = 0;
  /** The lowest index in `buffer` at which `skipToKey` may stop. */
  private searchIndex = 0;

  /** `readText` resolves to the next part of the text, and to "" at its end. */
  constructor(readText: () => Promise<string>) {
    this.readText = readText;
  }

  /** Skips whitespace, then consumes `token` if it is next. */
  async acceptToken(token: string): Promise<boolean> {
    await this.skipWhitespace();
    await this.fillBuffer(token.length);
    if (!this.buffer.startsWith(token, this.index)) return false;
    this.index += token.length;
    return true;
  }

  async expectToken(token: string): Promise<void> {
    if (!(await this.acceptToken(token))) throw createDamageError(`Expected the token ${token}.`);
  }

  /** Skips whitespace, and resolves to true when no text is left. */
  async isAtEnd(): Promise<boolean> {
    await this.skipWhitespace();
    return !(await this.fillBuffer(1));
  }

  /** Passes the unescaped content of a string of any length to `onText`, in parts. */
  async streamString(onText: (text: string) => Promise<void> | void): Promise<void> {
    await this.expectToken('"');
    for (;;) {
      await this.fillBuffer(MAX_ESCAPE_LENGTH);
      if (this.buffer[this.index] === '"') break;
      const text = this.consumeStringContent();
      if (text === "") throw createDamageError("A string is unterminated or has a bad escape.");
      await onText(text);
    }
    this.index += 1;
  }

  async readString(maxLength: number): Promise<string> {
    let value = "";
    await this.streamString((text) => {
      value += text;
      if (value.length > maxLength) throw createDamageError(`A string exceeds ${maxLength} bytes.`);
    });
    return value;
  }

  /** Reads a value of any type. Whitespace between tokens does not count toward `maxLength`. */
  async readValue(maxLength: number): Promise<unknown> {
    const tokens: string[] = [];
    let remainingLength = maxLength;
    let depth = 0;
    do {
      await this.skipWhitespace();
      await this.fillBuffer(remainingLength + 1);
      const text = this.buffer.slice(this.index, this.index + remainingLength + 1);
      const token = matchAt(TOKEN_PATTERN, text, 0);
      if (token === "" || token.length > remainingLength) {
        throw createDamageError(`A value is invalid or exceeds ${maxLength} bytes.`);
      }
      tokens.push(token);
      this.index += token.length;
      remainingLength -= token.length;
      if (token === "{" || token === "[") depth += 1;
      if (token === "}" || token === "]") depth -= 1;
    } while (depth > 0);
    return parseJson(tokens.join(" "));
  }

  /**
   * Recovers from an error by moving to the next of `keys`, and resolves to false when there is
   * none. The failed read may have consumed that key, so the search starts slightly before the
   * current position. It never stops at the same position twice.
   */
  async skipToKey(keys: readonly string[]): Promise<boolean> {
    const tokens = keys.map((key) => `"${key}"`);
    const maxTokenLength = Math.max(...tokens.map((token) => token.length));
    this.index = Math.max(this.searchIndex, this.index - LOOKBEHIND_LENGTH);
    while (await this.fillBuffer(1)) {
      const quoteIndex = this.buffer.indexOf('"', this.index);
      if (quoteIndex === -1) {
        this.index = this.buffer.length;
        continue;
      }
      this.index = quoteIndex;
      await this.fillBuffer(maxTokenLength);
      this.searchIndex = this.index + 1;
      if (tokens.some((token) => this.buffer.startsWith(token, this.index))) return true;
      this.index += 1;
    }
    return false;
  }

  /** Reads until `length` unread characters are buffered. Resolves to false if the text ends first. */
  private async fillBuffer(length: number): Promise<boolean> {
    while (this.buffer.length - this.index < length) {
      const text = await this.readText();
      if (text === "") return false;
      // Consumed text without a quote holds no key, and dropping it avoids copying `text`.
      const lookbehindIndex = Math.max(0, this.index - LOOKBEHIND_LENGTH);
      const droppedLength = this.buffer.includes('"', lookbehindIndex)
        ? lookbehindIndex
        : this.index;
      this.buffer = this.buffer.slice(droppedLength) + text;
      this.index -= droppedLength;
      this.searchIndex = Math.max(0, this.searchIndex - droppedLength);
    }
    return true;
  }

  private async skipWhitespace(): Promise<void> {
    while (await this.fillBuffer(1)) {
      this.index += matchAt(WHITESPACE_PATTERN, this.buffer, this.index).length;
      if (this.index < this.buffer.length) return;
    }
  }

  /** Consumes the buffered content of the current string and returns it unescaped. */
  private consumeStringContent(): string {
    // On Hermes `indexOf` is far faster than a regular expression, so the usual case avoids one.
    const quoteIndex = this.buffer.indexOf('"', this.index);
    const plainText = this.buffer.slice(this.index, quoteIndex === -1 ? undefined : quoteIndex);
    if (!plainText.includes("\\")) {
      this.index += plainText.length;
      return plainText;
    }
    const escapedText = matchAt(STRING_CONTENT_PATTERN, this.buffer, this.index);
    this.index += escapedText.length;
    return String(parseJson(`"${escapedText}"`));
  }
}
