packages:
  - "apps/*"
# These ship their binaries as optional packages, so their install scripts have nothing to do.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
# Metro, Jest and native autolinking all expect a flat node_modules.
nodeLinker: hoisted
# Keeps recycled rows in reading order in a browser, and ignores the late size of a removed row.
patchedDependencies:
  "@shopify/flash-list@2.0.2": patches/@shopify__flash-list@2.0.2.patch
