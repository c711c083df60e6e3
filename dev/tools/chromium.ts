import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export const CHROMIUM_ARGS = ["--disable-background-networking", "--disable-component-update"];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. */
export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set.");
  return executablePath;
}
