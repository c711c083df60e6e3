const path = require("node:path");
const CopyWebpackPlugin = require("copy-webpack-plugin");
const HtmlWebpackPlugin = require("html-webpack-plugin");
const webpack = require("webpack");
const { GenerateSW } = require("workbox-webpack-plugin");

const ENTRY_PATHS = { release: "./web/index.ts", dev: "./dev/web.ts" };

/** Allows only the app's own origin, and the blob: and data: URLs that it creates itself. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'none'",
].join("; ");

/** Packages that publish JSX, Flow or worklets and so need Babel. */
const UNCOMPILED_PACKAGES =
  /node_modules[\\/](expo|@expo[\\/]|@react-native[\\/]|gifted-charts-core|react-native-(reanimated|worklets|gesture-handler|progress|gifted-charts))/;

module.exports = ({ entry = "release" } = {}, { mode = "production" } = {}) => ({
  mode,
  context: __dirname,
  entry: ENTRY_PATHS[entry],
  output: {
    path: path.join(__dirname, entry === "release" ? "dist" : ".build/dev"),
    filename: "[name].[contenthash:8].js",
    assetModuleFilename: "assets/[name].[contenthash:8][ext]",
    publicPath: "/",
    clean: true,
  },
  devtool: mode === "development" && "cheap-module-source-map",
  cache: {
    type: "filesystem",
    name: `${entry}-${mode}`,
    cacheDirectory: path.join(__dirname, ".build/webpack-cache"),
    buildDependencies: { config: [__filename, require.resolve("./babel.config.js")] },
  },
  resolve: {
    alias: { "react-native$": "react-native-web" },
    extensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js", ".json"],
  },
  // jsPDF imports these on demand, for methods that the app does not call.
  externals: ["canvg", "dompurify", "html2canvas"],
  module: {
    rules: [
      // React Navigation's ES modules call require() and omit file extensions.
      {
        test: /\.m?js$/,
        dependency: { not: ["url"] },
        type: "javascript/auto",
        resolve: { fullySpecified: false },
      },
      {
        test: /\.[jt]sx?$/,
        include: (file) => !file.includes("node_modules") || UNCOMPILED_PACKAGES.test(file),
        loader: "babel-loader",
        options: { caller: { platform: "web" }, envName: mode },
      },
      { test: /\.(png|jpe?g|svg|ttf|mp4|tflite|data|wasm)$/, type: "asset/resource" },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({
      template: "web/index.html",
      meta: mode === "production" && {
        policy: { "http-equiv": "Content-Security-Policy", content: CONTENT_SECURITY_POLICY },
      },
    }),
    new CopyWebpackPlugin({ patterns: ["assets", "web/manifest.webmanifest"] }),
    new webpack.DefinePlugin({
      __DEV__: mode === "development",
      "process.env": JSON.stringify({ NODE_ENV: mode, EXPO_OS: "web" }),
    }),
    new webpack.IgnorePlugin({ resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/ }),
    entry === "release" &&
      new GenerateSW({
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        navigateFallback: "/index.html",
        maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
      }),
  ],
  // Optional dependencies of Paper and gifted-charts that the app does not use.
  ignoreWarnings: [/Can't resolve '.*(vector-icons|react-native-linear-gradient)/],
  performance: false,
  stats: "errors-warnings",
  devServer: {
    host: "localhost",
    port: process.env.PORT ?? 8080,
    historyApiFallback: true,
    hot: false,
    static: false,
  },
});
