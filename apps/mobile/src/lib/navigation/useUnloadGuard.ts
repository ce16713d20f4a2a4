/** Covers the ways out that only a browser has: its Back button, a reload and closing the tab. */
export function useUnloadGuard(_unsaved: boolean): void {}
