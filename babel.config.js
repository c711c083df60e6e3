module.exports = {
  // webpack resolves import.meta.url itself, for workers and their assets.
  presets: [["babel-preset-expo", { web: { transformImportMeta: false } }]],
};
