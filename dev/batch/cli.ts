import { statSync } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { type BrowserModule, withBrowserModule } from "../tools/browser-module";
import { listModuleNames, runCommand, UsageError } from "../tools/command-line";
import type { BatchModule } from "./types";

const MODULE_SUFFIX = ".batch.ts";

/** npm runs a script in the project's root, and passes the caller's directory in `INIT_CWD`. */
const resolveFromCaller = (directory: string) =>
  path.resolve(process.env.INIT_CWD ?? ".", directory);

async function processDirectory(
  batch: BrowserModule<BatchModule>,
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of (await readdir(inputDirectory)).sort()) {
    if (!(await batch.callExport("acceptsFile", fileName))) continue;
    const output = await batch
      .openFile(path.join(inputDirectory, fileName))
      .then((uri) => batch.callExport("processFile", uri, fileName))
      .catch((error: Error) => ({ error: error.message }));
    const outputPath = path.join(outputDirectory, `${path.parse(fileName).name}.json`);
    await writeFile(outputPath, JSON.stringify(output));
    console.log(`${fileName}: ${"error" in output ? output.error : "done"}`);
  }
}

runCommand(async ([mode = "", inputArgument, outputArgument]) => {
  const modes = listModuleNames(__dirname, MODULE_SUFFIX);
  if (!modes.includes(mode) || !inputArgument || !outputArgument) {
    throw new UsageError(`Usage: npm run batch -- ${modes.join("|")} IN_DIR OUT_DIR`);
  }
  const inputDirectory = resolveFromCaller(inputArgument);
  const outputDirectory = resolveFromCaller(outputArgument);
  if (!statSync(inputDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`IN_DIR is not a directory: ${inputDirectory}`);
  }
  if (inputDirectory === outputDirectory) {
    throw new UsageError("OUT_DIR must differ from IN_DIR, whose JSON files it would overwrite.");
  }
  await withBrowserModule(
    path.join(__dirname, mode + MODULE_SUFFIX),
    (batch: BrowserModule<BatchModule>) => processDirectory(batch, inputDirectory, outputDirectory),
  );
});
