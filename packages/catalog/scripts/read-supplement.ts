import { readFileSync } from 'node:fs';
import type { SourceModel } from './source-model';

export function readSupplement(): SourceModel[] {
  const text = readFileSync(new URL('../data/supplement.txt', import.meta.url), 'utf8');
  const models: SourceModel[] = [];
  let brand = '';
  for (const line of text.split('\n')) {
    if (line.startsWith('[')) {
      brand = line.slice(1, -1);
    } else if (line !== '' && !line.startsWith('#')) {
      const [name = '', aliasList] = line.split(': ');
      models.push({ brand, name, aliases: aliasList?.split(', ') ?? [] });
    }
  }
  return models;
}
