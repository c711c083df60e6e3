type JsonObject = Record<string, unknown>;

export const isSameJson = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

const isObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const getItemId = (item: unknown) => (isObject(item) ? (item.id ?? item.key) : undefined);

const isKeyedArray = (value: unknown): value is JsonObject[] =>
  Array.isArray(value) && value.every((item) => getItemId(item) !== undefined);

function mergeObjects(base: JsonObject, local: JsonObject, remote: JsonObject): JsonObject {
  return Object.fromEntries(
    Object.keys({ ...local, ...remote }).map((key) => [
      key,
      mergeChanges(base[key], local[key], remote[key]),
    ]),
  );
}

function mergeItem(base?: JsonObject, local?: JsonObject, remote?: JsonObject) {
  // Local edits refer to the pixels of a file, so they are dropped once it is replaced or deleted.
  const isFileGone = base?.uri !== undefined && base.uri !== remote?.uri && base.uri === local?.uri;
  return isFileGone ? remote : mergeChanges(base, local, remote);
}

function mergeKeyedArrays(base: JsonObject[], local: JsonObject[], remote: JsonObject[]) {
  const findItem = (items: JsonObject[], id: unknown) =>
    items.find((item) => getItemId(item) === id);
  return [...new Set([...local, ...remote].map(getItemId))]
    .map((id) => mergeItem(findItem(base, id), findItem(local, id), findItem(remote, id)))
    .filter((item) => item !== undefined);
}

/**
 * A three-way merge of two edited copies of the JSON value `base`. Array items are matched by their
 * `id` or `key`. Where both copies changed the same value, `local` wins.
 */
export function mergeChanges<T>(base: T, local: T, remote: T): T {
  if (remote === base) return local;
  if (isSameJson(local, base)) return remote;
  if (isObject(base) && isObject(local) && isObject(remote)) {
    return mergeObjects(base, local, remote) as T;
  }
  if (isKeyedArray(base) && isKeyedArray(local) && isKeyedArray(remote)) {
    return mergeKeyedArrays(base, local, remote) as T;
  }
  return local;
}
