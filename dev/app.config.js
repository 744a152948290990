const { name, slug } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  platforms: ["web"],
  web: {
    bundler: "metro",
    output: "single",
    favicon: "../assets/images/icon.png",
  },
};
