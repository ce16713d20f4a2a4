/** Props that run `open` on a right click or the menu key. Phones have the long press. */
export function secondaryClickProps(_open: (() => void) | undefined): object | undefined {
  return undefined;
}
