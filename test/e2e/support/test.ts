import { test as baseTest, expect } from "@playwright/test";

/** Runs against the dev entry. Fails on any console error or request to another origin. */
export const test = baseTest.extend({
  entry: ["dev", { option: true }],

  baseURL: ({ entry }, use) => use(entry === "dev" ? process.env.DEV_URL : process.env.RELEASE_URL),

  async context({ context, baseURL }, use) {
    const violations = [];
    context.on("weberror", (webError) => violations.push(`Uncaught: ${webError.error().stack}`));
    context.on("console", (message) => {
      if (message.type() === "error") violations.push(`Console error: ${message.text()}`);
    });
    context.on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL) violations.push(`Request to ${href}`);
    });
    await use(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
