import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { globSync } from 'fast-glob';
import { reactNative } from './tools';

/** Generates the native side of `specs/` in `folder`, and lists each spec left out. */
export function codegenProblems(folder: string): string[] {
  reactNative('codegen', { platform: 'all', outputPath: folder });
  const generated = globSync('**/{JamrakaSpecs.h,*.java}', {
    cwd: folder,
    absolute: true,
  })
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
  return globSync('specs/Native*.ts')
    .filter(spec => !generated.includes(`${basename(spec, '.ts')}Spec`))
    .map(spec => `Nothing was generated for ${spec}.`);
}
