// An in-memory @dr.pogodin/react-native-fs that refuses what the native module refuses on iOS.
import { basename, dirname } from "node:path";

export const DocumentDirectoryPath = "/documents";
export const CachesDirectoryPath = "/caches";
export const TemporaryDirectoryPath = "/temporary";

export const bytesByPath = new Map();
const directories = new Set([DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath]);

const listPaths = () => [...directories, ...bytesByPath.keys()];

function assertExists(path) {
  if (!listPaths().includes(path)) throw new Error(`ENOENT: ${path}`);
}

export const exists = async (path) => listPaths().includes(path);

export async function mkdir(path) {
  for (let directory = path; directory !== "/"; directory = dirname(directory)) {
    directories.add(directory);
  }
}

export async function readDir(directory) {
  return listPaths()
    .filter((path) => dirname(path) === directory)
    .map((path) => ({ path, name: basename(path) }));
}

export async function stat(path) {
  assertExists(path);
  return { size: bytesByPath.get(path).length };
}

export async function read(path, length, position, encoding) {
  assertExists(path);
  return bytesByPath
    .get(path)
    .subarray(position, position + length)
    .toString(encoding);
}

export const readFile = (path, encoding) => read(path, Infinity, 0, encoding);

export async function writeFile(path, content, encoding) {
  assertExists(dirname(path));
  bytesByPath.set(path, Buffer.from(content, encoding));
}

export const appendFile = async (path, text) =>
  writeFile(path, (await readFile(path, "utf8")) + text, "utf8");

export async function copyFile(sourcePath, targetPath) {
  assertExists(sourcePath);
  if (await exists(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
  await writeFile(targetPath, bytesByPath.get(sourcePath));
}

export async function moveFile(sourcePath, targetPath) {
  await copyFile(sourcePath, targetPath);
  await unlink(sourcePath);
}

export async function unlink(removedPath) {
  assertExists(removedPath);
  for (const path of listPaths().filter((path) => `${path}/`.startsWith(`${removedPath}/`))) {
    directories.delete(path);
    bytesByPath.delete(path);
  }
}
