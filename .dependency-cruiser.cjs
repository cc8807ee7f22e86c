/** Imports point one way: features use the layers below them, and everything may use `common`. */
const forbid = (name, from, to) => ({
  name,
  severity: "error",
  from: { path: from, pathNot: "\\.test\\.tsx?$" },
  to: { path: to },
});

module.exports = {
  forbidden: [
    { name: "no-circles", severity: "error", from: {}, to: { circular: true } },
    forbid("common-stands-alone", "^common/", "^(server|mobile|admin)/"),
    {
      name: "common-does-no-io",
      severity: "error",
      from: { path: "^common/", pathNot: "\\.test\\.ts$" },
      to: { dependencyTypes: ["core"] },
    },
    forbid(
      "layers-know-no-feature",
      "^server/src/(evaluation|forecast|importer|market|search|geo|http|db)/",
      "^server/src/(features|cli)/",
    ),
    forbid(
      "evaluation-is-pure",
      "^server/src/evaluation/",
      "^server/src/(db|http)/|\\.table\\.ts$|node_modules/(drizzle-orm|hono|pg)/",
    ),
    forbid("clients-use-the-api", "^(mobile|admin)/(?!src/test/)", "^server/"),
    forbid("kit-knows-no-feature", "^mobile/src/components/", "^mobile/src/features/"),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: "node_modules" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default"],
    },
  },
};
