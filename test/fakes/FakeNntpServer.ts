import type { Credentials } from '../../src/nntp/NntpSession';
import type { ByteString } from '../../src/primitives/byteString';
import { ArticleSpool } from './ArticleSpool';
import { FakeNntpSession, type FakeServerState } from './FakeNntpSession';

/** The server's side of a connection. */
export interface Transport {
  write(data: ByteString): void;
  close(): void;
}

export interface Override {
  /** Sent in place of executing the command, followed by CRLF. */
  response?: ByteString;
  /** Yields chunks to send in place of executing the command, until the client disconnects. */
  generateChunks?(): Iterable<ByteString>;
  /** The response, and every later one on the connection, waits for this promise. */
  delayUntil?: Promise<unknown>;
  /** Executes the command, sends `afterByteCount` bytes, then closes or stops responding. */
  fault?: 'drop' | 'stall';
  afterByteCount?: number;
  /** How many matching commands are answered normally first. Default: 0. */
  skipCount?: number;
  /** How many commands are overridden. Default: all. */
  times?: number;
}

/**
 * A working in-memory news server. Overrides select commands by prefix; the pseudo-commands
 * GREETING and TRANSFER select the greeting and the response to a posted article.
 */
export class FakeNntpServer implements FakeServerState {
  readonly spool = new ArticleSpool();
  readonly commands: ByteString[] = [];
  readonly postedArticles: ByteString[] = [];
  readonly openConnections = new Set<Transport>();
  credentials: Credentials | null = null;
  isPostingAllowed = true;
  private overrides: (Override & { prefix: string; matchCount: number })[] = [];

  setOverride(prefix: string, override: Override): void {
    this.overrides.unshift({ ...override, prefix, matchCount: 0 });
  }

  setResponse(prefix: string, response: ByteString): void {
    this.setOverride(prefix, { response });
  }

  /** Delays the responses to matching commands until the returned function is called. */
  delayResponse(prefix: string): () => void {
    let releaseResponse = () => {};
    this.setOverride(prefix, {
      delayUntil: new Promise<void>((resolve) => (releaseResponse = resolve)),
    });
    return releaseResponse;
  }

  clearOverrides(): void {
    this.overrides = [];
  }

  countCommands(prefix: string): number {
    return this.commands.filter((command) => command.startsWith(prefix)).length;
  }

  dropConnections(): void {
    for (const transport of this.openConnections) transport.close();
    this.openConnections.clear();
  }

  /** Sends the greeting and returns the handlers for the client's data and disconnection. */
  acceptConnection(transport: Transport) {
    const session = new FakeNntpSession(this);
    let partialLine = '';
    let articleLines: ByteString[] | null = null;
    let hasFaulted = false;

    const sendChunks = async (chunks: Iterable<ByteString>) => {
      for await (const chunk of chunks) {
        if (!this.openConnections.has(transport)) return;
        transport.write(chunk);
      }
    };

    const sendResponse = async (command: ByteString, executeCommand: () => ByteString) => {
      if (hasFaulted) return;
      this.commands.push(command);
      const override = this.takeOverride(command);
      const { response, generateChunks, delayUntil, fault, afterByteCount = 0 } = override;
      await delayUntil;
      if (generateChunks) return sendChunks(generateChunks());
      const data = `${response ?? executeCommand()}\r\n`;
      if (data.startsWith('340')) articleLines = [];
      hasFaulted = fault !== undefined;
      transport.write(hasFaulted ? data.slice(0, afterByteCount) : data);
      if (fault === 'drop') transport.close();
    };

    const handleLine = async (line: ByteString) => {
      if (!articleLines) return sendResponse(line, () => session.executeCommand(line));
      if (line !== '.') return void articleLines.push(line.replace(/^\./, ''));
      const rawText = `${articleLines.join('\r\n')}\r\n`;
      articleLines = null;
      return sendResponse('TRANSFER', () => session.receiveArticle(rawText));
    };

    this.openConnections.add(transport);
    let lastResponse = sendResponse('GREETING', () => session.getGreeting());
    return {
      onData(data: ByteString) {
        const lines = (partialLine + data).split('\r\n');
        partialLine = lines.pop() ?? '';
        for (const line of lines) lastResponse = lastResponse.then(() => handleLine(line));
      },
      onClose: () => void this.openConnections.delete(transport),
    };
  }

  private takeOverride(command: ByteString): Override {
    for (const override of this.overrides) {
      if (!command.startsWith(override.prefix)) continue;
      const matchIndex = override.matchCount++ - (override.skipCount ?? 0);
      if (matchIndex >= 0 && matchIndex < (override.times ?? Infinity)) return override;
    }
    return {};
  }
}
