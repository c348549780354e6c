export interface SourceModel {
  brand: string;
  /** The marketing name, with or without the brand. */
  name: string;
  aliases: string[];
}
