packages: [common, server, mobile, admin, e2e, bench]
# Metro and jest-expo expect one flat node_modules.
nodeLinker: hoisted
# Without a terminal, pnpm would abort rather than ask.
confirmModulesPurge: false
updateNotifier: false
