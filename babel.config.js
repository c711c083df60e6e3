module.exports = {
  // webpack resolves import.meta.url itself, for workers and their assets.
  presets: [["babel-preset-expo", { web: { transformImportMeta: false } }]],
  // Jest runs CommonJS, where import() is unavailable.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
