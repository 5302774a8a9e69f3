import path from 'node:path';
import { mapValues } from 'es-toolkit/object';
import models from '../../assets/models.json';

export const installed = (file: string): string =>
  path.join(__dirname, '../../node_modules', file);

export const MODEL_FILES = mapValues(models, installed);
