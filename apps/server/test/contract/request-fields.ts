/** Lists every value in the params, query and body, with a path such as `['body', 'serviceIds', '0']`. */
export function listRequestFields(request) {
  return ['params', 'query', 'body'].flatMap((part) => listNestedFields(request[part], [part]));
}

function listNestedFields(parent, parentPath) {
  if (typeof parent !== 'object' || parent === null) return [];

  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNestedFields(value, path)];
  });
}

/** Returns a copy of `request` with `value` at `path`. */
export function replaceField(request, path, value) {
  const copy = structuredClone(request);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[path.at(-1)] = value;
  return copy;
}
