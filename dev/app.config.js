const { name, slug, updates } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  platforms: ["web"],
  updates,
  web: {
    bundler: "metro",
    output: "single",
    favicon: require.resolve("../assets/images/icon.png"),
  },
};
