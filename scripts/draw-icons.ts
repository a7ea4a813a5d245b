// Redraws the icons and the splash from assets/wren.svg: npx tsx scripts/draw-icons.ts
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { chromiumOptions } from "@/test/browser/support/chromium";
import { palettes } from "@/theme.config";

const { light, dark } = palettes;

// "share" is the wren's width against the image's; Android crops an adaptive icon to two thirds.
const IMAGES = [
  { name: "icon", size: 1024, share: 0.68, color: light.onfill, ground: light.accent },
  { name: "adaptive-icon", size: 1024, share: 0.48, color: light.onfill },
  { name: "splash", size: 512, share: 0.8, color: light.accent },
  { name: "splash-dark", size: 512, share: 0.8, color: dark.accent },
  { name: "favicon", size: 96, share: 0.76, color: light.onfill, ground: light.accent, radius: 22 },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, share, color, ground, radius = 0 } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <div style="position:fixed; inset:0; display:grid; place-items:center; color:${color};
                  background:${ground ?? "none"}; border-radius:${radius}px">
        <div style="display:grid; width:${share * size}px">${readFileSync("assets/wren.svg")}</div>
      </div>`);
    const folder = name === "favicon" ? "dev/public" : "assets";
    await page.screenshot({ path: `${folder}/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

void drawIcons();
