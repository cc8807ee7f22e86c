module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  overrides: [
    {
      // The router requires the whole of react-native-web, whose index would run every component.
      test: (path) => /react-native-web.dist.index\.js$/.test(path),
      plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
    },
  ],
};
