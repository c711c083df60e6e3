// Builds the three release bundles and checks them. It needs no phone SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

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
  console.log(`${target}: ${sourcePaths.length} modules, none from dev/, test/ or bench/`);
}

function checkPhoneBundle(platform: "ios" | "android"): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runProgram(
    "npx",
    ...["expo", "export:embed", "--platform", platform, "--dev", "false"],
    ...["--bundle-output", bundlePath, "--sourcemap-output", `${bundlePath}.map`],
  );
  assertReleaseSources(platform, readJson(`${bundlePath}.map`).sources);
  runProgram(HERMESC_PATH, "-emit-binary", "-w", "-out", `${bundlePath}.hbc`, bundlePath);
}

function checkBrowserBundle(): void {
  const statsPath = path.join(OUTPUT_DIRECTORY, "browser-stats.json");
  runProgram(
    "npx",
    ...["webpack", "--mode", "production", "--json", statsPath],
    ...[
      "--stats-modules",
      "--stats-orphan-modules",
      "--stats-cached-modules",
      "--stats-modules-space",
      "99999",
    ],
  );
  const modules: { name?: string }[] = readJson(statsPath).modules;
  assertReleaseSources(
    "browser",
    modules.flatMap(({ name }) => name ?? []),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runProgram("npx", "expo-modules-autolinking", "verify");
checkPhoneBundle("ios");
checkPhoneBundle("android");
checkBrowserBundle();
