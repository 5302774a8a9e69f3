import { attempt } from 'es-toolkit/util';
import * as v from 'valibot';

const FORMAT_VERSION = 1;

const Versioned = v.object({ version: v.number() });

/** A later release wrote the document. */
export class NewerFormatError extends Error {
  name = 'NewerFormatError';
}

export const encodeDocument = (contents: object): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...contents });

/** Null when the text is missing or damaged. Throws `NewerFormatError`. */
export function decodeDocument<Contents>(
  schema: v.GenericSchema<Contents>,
  text: string | null,
): Contents | null {
  const [, document] = attempt((): unknown => text && JSON.parse(text));
  const version = v.is(Versioned, document) ? document.version : 0;
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  return version === FORMAT_VERSION && v.is(schema, document) ? document : null;
}
