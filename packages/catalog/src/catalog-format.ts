import type { DeviceType } from '@phone-shop/domain';

export interface CatalogModel {
  id: string;
  brand: string;
  model: string;
  /** Model codes, which contain no space, and alternative names, which do. */
  aliases: string[];
  type: DeviceType;
}

export function isModelCode(alias: string): boolean {
  return !alias.includes(' ');
}

export function formatCatalogLine({ id, brand, model, type, aliases }: CatalogModel): string {
  return [id, brand, model, type, ...aliases].join('|');
}

export function parseCatalogLine(line: string): CatalogModel {
  const [id = '', brand = '', model = '', type, ...aliases] = line.split('|');
  return { id, brand, model, aliases, type: type as DeviceType };
}
