import path from 'node:path';
import { mapValues } from 'es-toolkit/object';
import models from '../../assets/models.json';

/** Where each model is installed. */
export const MODEL_FILES = mapValues(models, file =>
  path.join(__dirname, '../../node_modules', file),
);
