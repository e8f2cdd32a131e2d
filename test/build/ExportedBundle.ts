import { readdirSync, readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

// Metro writes one minified module a line: `__d(function(…){…},id,[dependency ids]);`.
const MODULE_ID = /\},(\d+),[[{][^()]*\);$/;
const ENTRY_POINT_CALL = /^__r\(\d+\);$/gm;

const DELETE_BUILTINS_MISSING_FROM_HERMES = `
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  delete Intl.Segmenter;
  delete globalThis.Iterator;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.WebAssembly;
`;

/** The JavaScript bundle and source map that `expo export` wrote for one platform. */
export class ExportedBundle {
  readonly filePath: string;
  private readonly code: string;
  private readonly sourceMap: SourceMap;

  constructor(outputDirectory: string, platform: string) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.js'));
    if (!fileName) throw new Error(`No bundle in ${directory}`);
    this.filePath = path.join(directory, fileName);
    this.code = readFileSync(this.filePath, 'utf8');
    this.sourceMap = new SourceMap(JSON.parse(readFileSync(`${this.filePath}.map`, 'utf8')));
  }

  /** Each path is relative to the project and starts with a slash. */
  listModulePaths(): string[] {
    return this.sourceMap.payload.sources;
  }

  /** Evaluates one module and its dependencies without Node's globals, and returns its exports. */
  loadModule<Exports>(modulePath: string): Exports {
    const context = createContext({ atob, btoa, TextDecoder, TextEncoder, URL });
    runInContext(DELETE_BUILTINS_MISSING_FROM_HERMES, context);
    runInContext(this.code.replace(ENTRY_POINT_CALL, ''), context);
    return runInContext(`__r(${this.findModuleId(modulePath)})`, context);
  }

  private findModuleId(modulePath: string): string {
    const moduleLine = this.code.split('\n').find((line, lineIndex) => {
      // The wrapper at the start of a line is unmapped, so look at the module's last statement.
      const entry = this.sourceMap.findEntry(lineIndex, line.search(MODULE_ID) - 1);
      return 'originalSource' in entry && entry.originalSource === modulePath;
    });
    const moduleId = moduleLine?.match(MODULE_ID)?.[1];
    if (!moduleId) throw new Error(`The bundle has no module ${modulePath}`);
    return moduleId;
  }
}
