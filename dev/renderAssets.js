// Renders the icons, the splash image and the e-mail's logo from the mark: npm run assets:render
import { readFile } from "node:fs/promises";
import path from "node:path";
import { launchBrowser } from "../test/support/browser.js";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "..");
const MARK_PATH = path.join(PROJECT_DIRECTORY, "mobileapp/src/constants/mark.json");
const MARK = JSON.parse(await readFile(MARK_PATH, "utf8"));

// `cornerRatio: null` leaves out the tile. Android masks an adaptive icon to its middle two thirds.
const ASSETS = [
  { file: "mobileapp/assets/icon.png", pixels: 1024, cornerRatio: 0, lineScale: 1.2 },
  { file: "mobileapp/assets/adaptiveBackground.png", pixels: 432, cornerRatio: 0, lineScale: 0 },
  {
    file: "mobileapp/assets/adaptiveForeground.png",
    pixels: 1024,
    cornerRatio: null,
    lineScale: 0.78,
  },
  { file: "mobileapp/assets/notificationIcon.png", pixels: 96, cornerRatio: null, lineScale: 1.9 },
  { file: "mobileapp/assets/splashIcon.png", pixels: 512 },
  { file: "mobileapp/assets/favicon.png", pixels: 48, lineScale: 1.4 },
  { file: "backend/src/modules/auth/signInMailLogo.png", pixels: 112 },
];

function buildSvg({ pixels, cornerRatio = MARK.cornerRatio, lineScale = 1 }) {
  const { size, gradient, strokeWidth } = MARK;
  const tile = `<rect width="${size}" height="${size}" rx="${size * cornerRatio}" fill="url(#tile)" />`;
  return `
    <svg width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
      <linearGradient id="tile" x1="0" y1="0.3" x2="1" y2="0.7">
        <stop offset="0" stop-color="${gradient[0]}" />
        <stop offset="1" stop-color="${gradient[1]}" />
      </linearGradient>
      ${cornerRatio === null ? "" : tile}
      <path d="${MARK.path}" transform="scale(${lineScale})" transform-origin="center" fill="none"
        stroke="white" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}

const browser = await launchBrowser();
try {
  const page = await browser.newPage();
  for (const asset of ASSETS) {
    await page.setContent(buildSvg(asset));
    const outputPath = path.join(PROJECT_DIRECTORY, asset.file);
    await page.locator("svg").screenshot({ path: outputPath, omitBackground: true });
    console.log(asset.file);
  }
} finally {
  await browser.close();
}
