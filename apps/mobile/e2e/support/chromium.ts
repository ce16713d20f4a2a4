import which from "which";

function findChromium() {
  const names = ["chromium", "chromium-browser", "google-chrome"];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error("No Chromium on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
};
