import { z } from 'zod';

import { MAX_DOSE_AMOUNT } from '../records/limits';
import { normalizeCharacters } from './normalizeCharacters';

const MAX_DECIMAL_PLACES = 4;

const DECIMAL_PATTERN = /^(\d+\.?|\d*\.\d+)$/;
/** Small fractions only: "25/100" is a strength, and "11/2" is more likely "1 1/2" than 5.5. */
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?[-+] ?))?(\d) ?\/ ?(1?\d)$/;
/** In "1,000" the comma can be a thousands separator or a decimal separator. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function normalizeAmountText(text: string): string {
  // NFKC turns fractions and superscripts into digits: without this space, "1½" is "11⁄2".
  const spacedText = text.replace(/[¼-¾⅐-⅞¹²³⁰⁴-⁹]/g, ' $&');
  return normalizeCharacters(spacedText)
    .replace(/[⁄∕]/g, '/')
    .replace(/[·。\u066B]/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function roundAmount(amount: number): number {
  return Number(amount.toFixed(MAX_DECIMAL_PLACES));
}

/** Returns NaN unless `text` is a decimal, a proper fraction or a mixed number. */
function parseAmountText(text: string): number {
  const decimalText = text.replace(',', '.');
  if (DECIMAL_PATTERN.test(decimalText)) return Number(decimalText);

  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? roundAmount(Number(whole) + fraction) : NaN;
}

/** Schema for a typed dose amount, such as "2", "0,5", "1 1/2" or "1½". */
export const amountInput = z
  .string()
  .overwrite(normalizeAmountText)
  .min(1, 'Enter an amount, such as 1 or 0.5.')
  .refine(
    (text) => !AMBIGUOUS_COMMA_PATTERN.test(text),
    'The comma can be read in two ways. Leave it out for thousands, or use a full stop for decimals.',
  )
  .transform(parseAmountText)
  .pipe(
    z
      .number('Enter only a number, such as 1, 0.5 or 1 1/2.')
      .positive('The amount must be more than 0.')
      .max(MAX_DOSE_AMOUNT, `The amount can be ${MAX_DOSE_AMOUNT} at most.`)
      .refine(
        (amount) => amount === roundAmount(amount),
        `Use ${MAX_DECIMAL_PLACES} decimal places at most.`,
      ),
  );

/** Returns the adjacent step: quarters up to 1, then halves. Stays within the valid range. */
export function stepAmount(amount: number, direction: 1 | -1): number {
  const isBelowOne = direction === 1 ? amount < 1 : amount <= 1;
  const stepSize = isBelowOne ? 0.25 : 0.5;
  const stepCount = direction === 1 ? Math.floor(amount / stepSize) : Math.ceil(amount / stepSize);
  const steppedAmount = (stepCount + direction) * stepSize;
  return steppedAmount > 0 && steppedAmount <= MAX_DOSE_AMOUNT ? steppedAmount : amount;
}
