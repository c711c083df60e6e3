import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

const DEVELOPMENT_CODE = {
  regex: "^(\\.\\.?/)+(dev|test|bench)/",
  message: "Release code must not import from dev/, test/ or bench/.",
};
const POSE_MODEL = {
  regex: "modules/pose-model",
  message: "src/ depends on the PoseDetector interface; entry points inject the model.",
};
const PLATFORM_CODE = {
  regex: "^(react|expo|@shopify)|/(device|storage)/",
  message: "model, measure and vision are pure: no React, device or storage imports.",
};

const restrictLayers = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join("|")})/`,
  message: "Imports point one way: entries, navigation, features, components, core.",
});

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ["**/__tests__/**"],
  rules: { "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
});

const ABOVE_CORE = restrictLayers("navigation", "features", "components");

export default tseslint.config(
  { ignores: ["dist", ".build", "android", "ios", "test-results", "playwright-report"] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { ...reactHooks.configs.flat.recommended, files: ["src/**/*.tsx", "src/**/use-*.ts"] },
  { files: ["src/**", "modules/**", "web/**"], rules: { "no-console": "error" } },
  {
    files: ["**/*.js", "**/*.mjs", "**/__tests__/**", "test/**"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  restrictImports(["index.ts", "web/**", "modules/**"]),
  restrictImports(["src/**"], POSE_MODEL),
  restrictImports(["src/features/**"], POSE_MODEL, restrictLayers("navigation")),
  restrictImports(
    ["src/components/**", "src/theme/**"],
    POSE_MODEL,
    restrictLayers("navigation", "features"),
  ),
  restrictImports(["src/core/**"], POSE_MODEL, ABOVE_CORE),
  restrictImports(["src/core/{model,measure,vision}/**"], POSE_MODEL, ABOVE_CORE, PLATFORM_CODE),
);
