import { exec } from "node:child_process";
import { promisify } from "node:util";
import { startStaticServer } from "../../../dev/tools/static-server";

async function buildAndServe(entry, outputDirectory) {
  await promisify(exec)(`npx webpack --mode production --env entry=${entry} 1>&2`);
  return startStaticServer(outputDirectory);
}

/** Builds and serves both browser entries, unless `DEV_URL` names a server that already runs. */
export default async function setUpServers() {
  if (process.env.DEV_URL) return;
  const [devServer, releaseServer] = await Promise.all([
    buildAndServe("dev", ".build/dev"),
    buildAndServe("release", "dist"),
  ]);
  process.env.DEV_URL = devServer.url;
  process.env.RELEASE_URL = releaseServer.url;
  return () => {
    devServer.close();
    releaseServer.close();
  };
}
