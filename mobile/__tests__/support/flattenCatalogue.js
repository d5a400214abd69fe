/** Lists the `[key, text]` entries of a nested translation catalogue. */
export function flattenCatalogue(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenCatalogue(child, [...path, key]));
}
