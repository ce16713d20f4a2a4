/** Runs `action` when a key is pressed in a browser while this screen is in front. */
export function useShortcut(_key: string, _action: (() => void) | undefined): void {}
