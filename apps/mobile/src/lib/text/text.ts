/** Limits count code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Code-unit order, which unlike `localeCompare` is the same on every device. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Letters whose accent Unicode doesn't split off. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  æ: "ae",
  œ: "oe",
  "’": "'",
};

/** The form in which search compares text: no case and no accents. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0000\u0300-\u036f]/g, "")
    .replace(/[ßøłđıςæœ’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** "1 task", "3 tasks". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}
