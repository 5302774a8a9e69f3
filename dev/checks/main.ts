import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleProblems } from './bundle';
import { codegenProblems } from './codegen';
import { syntaxProblems } from './syntax';

/** Lists problems, and may write in `folder`. */
type Check = (folder: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  'Native syntax': syntaxProblems,
  Codegen: codegenProblems,
  'Android bundle': folder => bundleProblems('android', folder),
  'iOS bundle': folder => bundleProblems('ios', folder),
};

async function problemsOf(check: Check) {
  const folder = mkdtempSync(join(tmpdir(), 'jamraka-'));
  try {
    return await check(folder);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(folder, { recursive: true });
  }
}

async function main() {
  for (const [name, check] of Object.entries(CHECKS)) {
    const problems = await problemsOf(check);
    if (problems.length === 0) {
      console.log(`✓ ${name}`);
    } else {
      console.error([`✗ ${name}`, ...problems].join('\n  '));
      process.exitCode = 1;
    }
  }
}

main();
