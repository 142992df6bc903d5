import { expect, test } from '@playwright/test';

import { renderWalletCardHtml } from '../../src/services/print/walletCard';
import { buildMaximalCardContent } from '../support/cardContents';

const MM_PER_PIXEL = 25.4 / 96;
const TEXT_PATTERNS = {
  'ordinary words': 'Spare tablets are in my bag. ',
  'one word of the widest letter': 'W',
  'narrow letters and punctuation': 'fit (r): il/j! ',
  Japanese: '薬は鞄の中。',
  'short lines': 'a\n',
  markup: '</section><h1>',
};

for (const [name, pattern] of Object.entries(TEXT_PATTERNS)) {
  test(`a wallet card full of ${name} keeps every panel at bank-card size`, async ({ page }) => {
    await page.setContent(renderWalletCardHtml(buildMaximalCardContent(pattern), '2026-05-04'));
    const panels = await page.locator('.panel').evaluateAll((elements) =>
      elements.map((element) => ({
        width: Math.max(element.getBoundingClientRect().width, element.scrollWidth),
        height: Math.max(element.getBoundingClientRect().height, element.scrollHeight),
      })),
    );
    const sizesMm = panels.map(
      ({ width, height }) =>
        `${Math.round(width * MM_PER_PIXEL)} × ${Math.round(height * MM_PER_PIXEL)}`,
    );
    expect(new Set(sizesMm)).toEqual(new Set(['86 × 54']));
  });
}

for (const format of ['A4', 'Letter']) {
  test(`each wallet card sheet fills one ${format} page`, async ({ page }) => {
    await page.setContent(renderWalletCardHtml(buildMaximalCardContent('word '), '2026-05-04'));
    const pdf = await page.pdf({ format });
    const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
    await expect(page.locator('.sheet')).toHaveCount(pageCount);
  });
}
