import type { EndpointInput } from './call-endpoint';

export interface InputField {
  path: string[];
  value: unknown;
}

/** Returns every field of `input` at every depth, objects and arrays included. */
export function listFields(input: unknown, parentPath: string[] = []): InputField[] {
  if (typeof input !== 'object' || input === null || input instanceof Uint8Array) {
    return [];
  }
  return Object.entries(input).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

/** Returns a copy of `input` with one field set. A missing parent object is created. */
export function replaceField(input: EndpointInput, { path, value }: InputField): EndpointInput {
  const copy = structuredClone(input);
  let parent = copy;
  for (const key of path.slice(0, -1)) {
    parent[key] ??= {};
    parent = parent[key] as EndpointInput;
  }
  parent[path[path.length - 1]] = value;
  return copy;
}
