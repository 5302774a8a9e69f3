import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { once } from 'es-toolkit/function';
import { globSync } from 'fast-glob';
import { parse as parsePlist } from 'plist';
import { Language, Parser, type Node } from 'web-tree-sitter';

// Optimising the Swift grammar's WebAssembly takes far longer than using it.
setFlagsFromString('--liftoff-only');

/** Throws or rejects at a syntax error. */
type Parse = (source: string) => unknown;

function innermostError(node: Node): Node {
  const child = node.children.find(each => each?.hasError);
  return child ? innermostError(child) : node;
}

function grammar(name: string): Parse {
  const wasm = `node_modules/tree-sitter-wasms/out/tree-sitter-${name}.wasm`;
  const loadParser = once(async () => {
    await Parser.init();
    const language = await Language.load(readFileSync(wasm));
    return new Parser().setLanguage(language);
  });
  return async source => {
    const root = (await loadParser()).parse(source)!.rootNode;
    if (root.hasError) {
      throw new Error(
        `Syntax error at line ${innermostError(root).startPosition.row + 1}.`,
      );
    }
  };
}

const objectiveC = grammar('objc');

const xml: Parse = source =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    source,
    'text/xml',
  );
const plist: Parse = source => {
  xml(source);
  parsePlist(source);
};

const PARSERS: Record<string, Parse> = {
  '.kt': grammar('kotlin'),
  '.swift': grammar('swift'),
  // No grammar knows Objective-C++. Without C++'s scopes and references it is Objective-C.
  '.mm': source => objectiveC(source.replace(/::|&(?=\))/g, '')),
  Podfile: grammar('ruby'),
  '.xml': xml,
  '.xcscheme': xml,
  '.plist': plist,
  '.xcprivacy': plist,
  '.pbxproj': parseXcodeProject,
};

/** The first syntax error in a native file's `source`, or null. */
export async function syntaxProblem(
  path: string,
  source: string,
): Promise<string | null> {
  try {
    await PARSERS[extname(path) || basename(path)](source);
    return null;
  } catch (error) {
    return `${path}: ${error}`;
  }
}

export async function syntaxProblems(): Promise<string[]> {
  const paths = globSync(`{android,ios}/**/*{${Object.keys(PARSERS)}}`, {
    ignore: ['**/build', 'ios/Pods'],
  });
  const problems = [];
  for (const path of paths) {
    problems.push(await syntaxProblem(path, readFileSync(path, 'utf8')));
  }
  return problems.filter(problem => problem !== null);
}
