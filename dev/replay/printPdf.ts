import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../chromium';

export async function printPdf(html: string, outputPath: string, paper: 'a4' | 'letter') {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    await page.pdf({ path: outputPath, format: paper });
  } finally {
    await browser.close();
  }
}
