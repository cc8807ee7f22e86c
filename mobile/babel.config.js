module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Jest can't run `import()`.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
