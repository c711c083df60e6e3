// Builds the three release bundles and checks them. It needs no phone SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { runCommand } from "./command-line";
import { createAppConfig, runWebpack } from "./run-webpack";

const OUTPUT_DIRECTORY = ".build/release-check";
const DEVELOPMENT_SOURCE = /^(\.?\/)?(dev|test|bench)\/|^(?!.*node_modules).*__tests__/;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;

function runProgram(command: string, ...args: string[]): void {
  execFileSync(command, args, {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, "utf8"));

function assertReleaseSources(target: string, sourcePaths: string[]): void {
  const relativePaths = sourcePaths.map((sourcePath) => sourcePath.replace(process.cwd(), ""));
  assert(
    relativePaths.some((sourcePath) => /^(\.?\/)?src\/app\.tsx$/.test(sourcePath)),
    `${target}: src/app.tsx is not among the sources.`,
  );
  assert.deepEqual(
    relativePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath)),
    [],
  );
  console.log(`${target}: nothing from dev/, test/ or bench/`);
}

function checkPhoneBundle(platform: "ios" | "android"): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runProgram(
    "npx",
    ...["expo", "export:embed", "--platform", platform, "--dev", "false"],
    ...["--bundle-output", bundlePath, "--sourcemap-output", `${bundlePath}.map`],
    ...["--assets-dest", path.join(OUTPUT_DIRECTORY, platform)],
  );
  assertReleaseSources(platform, readJson(`${bundlePath}.map`).sources);
  runProgram(HERMESC_PATH, "-emit-binary", "-w", "-out", `${bundlePath}.hbc`, bundlePath);
}

async function checkBrowserBundle(): Promise<void> {
  const { compilation } = await runWebpack(createAppConfig({ entry: "release" }));
  assertReleaseSources("browser", [...compilation.fileDependencies]);
}

runCommand(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runProgram("npx", "expo-modules-autolinking", "verify");
  await checkBrowserBundle();
  checkPhoneBundle("ios");
  checkPhoneBundle("android");
});
