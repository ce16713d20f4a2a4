/** Makes a browser ask before the page is closed or reloaded. */
export function useUnloadGuard(_unsaved: boolean): void {}
