import { createRequire } from "node:module";
import webpack, { type Configuration, type FileCacheOptions, type Stats } from "webpack";

type AppConfig = Omit<Configuration, "cache"> & { cache: FileCacheOptions };

/** The app's webpack config, in production mode. */
export const createAppConfig: (env: { entry: "dev" | "release" }) => AppConfig =
  createRequire(__filename)("../../webpack.config.js");

export function runWebpack(config: Configuration): Promise<Stats> {
  return new Promise((resolve, reject) =>
    webpack(config, (error, stats) => {
      if (stats && !stats.hasErrors()) resolve(stats);
      else reject(error ?? new Error(stats?.toString("errors-only")));
    }),
  );
}
