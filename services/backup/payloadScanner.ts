import { assertPartLength, BackupDamagedError } from './backupErrors';

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupDamagedError('invalidJson', [], { cause: error });
  }
}

function isPayloadKey(literal: string): boolean {
  return literal.includes('\\')
    ? parseJson(literal) === 'base64'
    : literal === '"base64"';
}

function countTrailingBackslashes(text: string): number {
  let count = 0;
  while (text[text.length - 1 - count] === '\\') count += 1;
  return count;
}

/**
 * Separates streamed JSON text into payloads, which are the string values of
 * `base64` keys, and a small remainder that has each payload's index in its
 * position. It only locates quotes, with the native `indexOf`, because a loop
 * over every character is too slow in Hermes. `JSON.parse` checks the grammar.
 */
export class PayloadScanner {
  /** A token is the content of a string, or the syntax between two strings. */
  private tokenKind: 'syntax' | 'string' | 'payload' = 'syntax';
  private token = '';
  private trailingBackslashCount = 0;
  private isAfterPayloadKey = false;
  private payloadCount = 0;
  private remainder = '';
  private readonly newRemainderParts: string[] = [];
  private readonly newPayloads: string[] = [];

  /** Returns the payloads that end in `chunk`. */
  scanChunk(chunk: string): string[] {
    let startIndex = 0;
    let quoteIndex = chunk.indexOf('"');
    while (quoteIndex !== -1) {
      this.appendToToken(chunk.slice(startIndex, quoteIndex));
      if (this.trailingBackslashCount % 2 === 1) this.appendToToken('"');
      else this.endToken();
      startIndex = quoteIndex + 1;
      quoteIndex = chunk.indexOf('"', startIndex);
    }
    this.appendToToken(chunk.slice(startIndex));

    // Joining copies the parts. A slice can keep its whole chunk in memory.
    this.remainder += this.newRemainderParts.splice(0).join('');
    this.assertLengths();
    return this.newPayloads.splice(0);
  }

  /** Returns the document, after the last chunk. */
  parseRemainder(): unknown {
    if (this.tokenKind !== 'syntax')
      throw new BackupDamagedError('invalidJson');
    return parseJson(this.remainder + this.token);
  }

  private appendToToken(text: string): void {
    const count = countTrailingBackslashes(text);
    this.trailingBackslashCount =
      count === text.length ? this.trailingBackslashCount + count : count;
    this.token += text;
  }

  private endToken(): void {
    if (this.tokenKind === 'syntax') this.endSyntax();
    else if (this.tokenKind === 'string') this.endString();
    else this.endPayload();
    this.token = '';
    this.trailingBackslashCount = 0;
  }

  private endSyntax(): void {
    this.newRemainderParts.push(this.token);
    const isPayloadNext = this.isAfterPayloadKey && this.token.trim() === ':';
    this.tokenKind = isPayloadNext ? 'payload' : 'string';
    this.isAfterPayloadKey = false;
  }

  private endString(): void {
    const literal = `"${this.token}"`;
    this.newRemainderParts.push(literal);
    this.isAfterPayloadKey = isPayloadKey(literal);
    this.tokenKind = 'syntax';
  }

  private endPayload(): void {
    assertPartLength('payload', this.token.length);
    this.newPayloads.push(String(parseJson(`"${this.token}"`)));
    this.newRemainderParts.push(`"${this.payloadCount}"`);
    this.payloadCount += 1;
    this.tokenKind = 'syntax';
  }

  private assertLengths(): void {
    if (this.tokenKind === 'payload') {
      assertPartLength('payload', this.token.length);
      assertPartLength('records', this.remainder.length);
    } else {
      assertPartLength('records', this.remainder.length + this.token.length);
    }
  }
}
