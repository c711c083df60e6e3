import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import type { Configuration } from "webpack";
import { CHROMIUM_ARGS, findChromiumPath } from "./chromium";
import { createAppConfig, runWebpack } from "./run-webpack";
import { startStaticServer } from "./static-server";

const EXPORTS_GLOBAL = "browserModule";

type Exports = Record<string, (...args: unknown[]) => unknown>;
type ParametersOf<T> = T extends (...args: infer Args) => unknown ? Args : never;
type ResultOf<T> = T extends (...args: never[]) => infer Result ? Awaited<Result> : never;

export interface BrowserModule<Module> {
  /** Calls an exported function in the page. Its arguments and result must be serialisable. */
  callExport<Name extends keyof Module & string>(
    name: Name,
    ...args: ParametersOf<Module[Name]>
  ): Promise<ResultOf<Module[Name]>>;
  /** Returns a `blob:` URI for a local file, as the gallery picker would. */
  openFile(filePath: string): Promise<string>;
}

async function bundleModule(modulePath: string, outputDirectory: string): Promise<void> {
  const appConfig = createAppConfig({ entry: "dev" });
  const config: Configuration = {
    ...appConfig,
    entry: { main: { import: modulePath, library: { type: "window", name: EXPORTS_GLOBAL } } },
    output: { ...appConfig.output, path: outputDirectory },
    cache: { ...appConfig.cache, name: path.basename(modulePath) },
    optimization: { ...appConfig.optimization, minimize: false },
  };
  await runWebpack(config);
}

function wrapPage<Module>(page: Page): BrowserModule<Module> {
  return {
    async callExport(name, ...args) {
      // Playwright would prefix a rejection's message, so the page returns the error as data.
      const { result, error } = await page.evaluate(
        async (call) => {
          const moduleExports: Exports = await Reflect.get(window, call.globalName);
          try {
            return { result: await moduleExports[call.name]?.(...call.args) };
          } catch (cause) {
            const { message, stack } = cause as Error;
            return { error: { message, stack } };
          }
        },
        { globalName: EXPORTS_GLOBAL, name: name as string, args: args as unknown[] },
      );
      if (error) throw new Error(error.message, { cause: error.stack });
      return result as ResultOf<Module[typeof name]>;
    },

    async openFile(filePath) {
      const input = await page.evaluateHandle(() =>
        document.body.appendChild(Object.assign(document.createElement("input"), { type: "file" })),
      );
      await input.setInputFiles(filePath);
      return input.evaluate(({ files }) => URL.createObjectURL(files?.[0] as File));
    },
  };
}

/** Bundles `modulePath` with the app's webpack config and runs it in Chromium during `run`. */
export async function withBrowserModule<Module, Result>(
  modulePath: string,
  run: (browserModule: BrowserModule<Module>) => Promise<Result>,
): Promise<Result> {
  const cleanups: (() => unknown)[] = [];
  try {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), "aplomb-bundle-"));
    cleanups.push(() => rm(outputDirectory, { recursive: true }));
    await bundleModule(modulePath, outputDirectory);

    const server = await startStaticServer(outputDirectory);
    cleanups.push(() => server.close());
    const executablePath = findChromiumPath();
    const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });
    cleanups.push(() => browser.close());

    const page = await browser.newPage();
    await page.goto(server.url);
    return await run(wrapPage(page));
  } finally {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }
}
