const { pathToFileURL } = require("node:url");
const { transformSync } = require("esbuild");

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith(".ts") ? "ts" : "js",
      format: "cjs",
      sourcefile: path,
      sourcemap: true,
      // Jest loads everything as CommonJS.
      supported: { "dynamic-import": false },
      define: { "import.meta.url": JSON.stringify(pathToFileURL(path)) },
    }),
};
