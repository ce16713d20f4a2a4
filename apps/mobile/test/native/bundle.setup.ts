import { Platform } from "react-native";

import { unusedModules } from "../../unused-modules";

// Screens run without the library code that the bundles leave out. A path that no longer exists,
// as after an upgrade, fails here too.
for (const path of unusedModules({ platform: Platform.OS, dev: true }))
  jest.doMock(path, () => ({}));
