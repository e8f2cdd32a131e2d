import fc from 'fast-check';
import { COMMAND_TIMEOUT_MS } from '../../src/nntp/NntpConnection';
import type { FaultContext } from './support/faultContext';
import { isInProgress, NETWORK_OPERATIONS } from './support/operations';
import { readFinalState } from './support/readFinalState';

jest.useFakeTimers();

const SAMPLE_OPTIONS = { seed: 3977, numRuns: 5, unbiased: true };
const NETWORK_ERROR_CODES = ['connectionLost', 'unreachable', 'timeout'];

describe.each(NETWORK_OPERATIONS)('$name', ({ createContext, runOperation }) => {
  let expectedState: unknown;
  let commands: string[];
  /** The start of each response, and seeded offsets inside the responses. */
  let byteOffsets: number[];

  async function runPastTimeouts(context: FaultContext) {
    const failure = runOperation(context);
    await jest.advanceTimersByTimeAsync(2 * COMMAND_TIMEOUT_MS);
    return failure;
  }

  beforeAll(async () => {
    const context = await createContext();
    expect(await runOperation(context)).toBeUndefined();
    expectedState = await readFinalState(context);
    commands = context.fakeServer.commands;
    const { responseOffsets, receivedByteCount } = context.adapters.network;
    byteOffsets = [...responseOffsets, ...fc.sample(fc.nat(receivedByteCount - 1), SAMPLE_OPTIONS)];
  });

  describe.each(['drop', 'stall'] as const)('with a %s', (fault) => {
    test('at any one step completes on a new connection', async () => {
      for (const skipCount of commands.keys()) {
        const context = await createContext();
        context.fakeServer.setOverride('', { fault, skipCount, times: 1 });

        await runPastTimeouts(context);

        expect(await readFinalState(context)).toEqual(expectedState);
      }
    });

    test('that persists from any byte ends with a network error', async () => {
      for (const byteOffset of byteOffsets) {
        const context = await createContext();
        context.adapters.network.outage = { fault, byteOffset };

        const failure = await runPastTimeouts(context);

        expect(NETWORK_ERROR_CODES).toContain(failure?.code);
        expect(await isInProgress(context)).toBe(false);
      }
    });

    test('that persists from any byte equals a clean run after a retry', async () => {
      for (const byteOffset of byteOffsets) {
        const context = await createContext();
        context.adapters.network.outage = { fault, byteOffset };
        await runPastTimeouts(context);
        context.adapters.network.outage = null;

        await runOperation(context);

        expect(await readFinalState(context)).toEqual(expectedState);
      }
    });
  });
});
