packages:
  - "apps/*"
# Metro, Jest and native autolinking all expect a flat node_modules.
nodeLinker: hoisted
# These ship their binaries as optional packages, so their install scripts have nothing to do.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
