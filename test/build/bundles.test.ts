import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type * as sanitizerModule from '../../src/features/html/loadSanitizer';
import type * as schemaModule from '../../src/features/serverForm/serverFormSchema';
import type * as charsetModule from '../../src/mime/charset';
import type * as plainTextModule from '../../src/mime/getPlainText';
import { ExportedBundle } from './ExportedBundle';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

// With an empty Metro cache the export transforms every module twice.
const EXPORT_TIMEOUT_MS = 30 * 60_000;
const HERMES_COMPILER_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);
// hermes-compiler has no executable for Linux on Arm.
const testWithCompiler = process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bobbin-export-'));

beforeAll(() => {
  runExpo('cli', ['export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle: ExportedBundle;

  beforeAll(() => {
    bundle = new ExportedBundle(outputDirectory, platform);
  });

  test('contains the phone adapters', () => {
    expect(bundle.listModulePaths()).toContain('/src/adapters/phone/openTcpSocket.ts');
  });

  test('contains nothing from dev/, test/ or bench/', () => {
    expect(bundle.listModulePaths()).not.toContainEqual(
      expect.stringMatching(/^\/(dev|test|bench)\//),
    );
  });

  testWithCompiler('compiles to Hermes bytecode', () => {
    const options = ['-emit-binary', '-O0', '-w', '-out', `${bundle.filePath}.hbc`];

    const { status, stderr } = spawnSync(HERMES_COMPILER_PATH, [...options, bundle.filePath]);

    expect({ status, stderr: String(stderr) }).toEqual({ status: 0, stderr: '' });
  });

  test.each([
    ['iconv-lite', 'big5', '\xa4\xa4'],
    ['encoding-japanese', 'iso-2022-jp', '\x1b$BCf\x1b(B'],
  ])('runs %s', (_library, charset, bytes) => {
    const { decodeText } = bundle.loadModule<typeof charsetModule>('/src/mime/charset.ts');

    expect(decodeText(bytes, charset)).toBe('中');
  });

  test('runs sanitize-html', () => {
    const { loadSanitizer } = bundle.loadModule<typeof sanitizerModule>(
      '/src/features/html/loadSanitizer.ts',
    );
    const sanitizeHtml = loadSanitizer();

    expect(sanitizeHtml('<p>caf&eacute;<script>1</script></p>')).toBe('<p>café</p>');
  });

  test('runs html-to-text', () => {
    const { getPlainText } = bundle.loadModule<typeof plainTextModule>('/src/mime/getPlainText.ts');

    expect(getPlainText({ textPart: '', htmlPart: '<p>caf&eacute;</p>' })).toBe('café');
  });

  test('runs zod', () => {
    const { singleLineText } = bundle.loadModule<typeof schemaModule>(
      '/src/features/serverForm/serverFormSchema.ts',
    );

    expect(singleLineText.safeParse('two\nlines').success).toBe(false);
  });
});
