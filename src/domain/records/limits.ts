// firestore.rules enforces the same limits; a generated test keeps the two in agreement.

/**
 * Maximum text lengths. Schemas and rules count code points. Forms count UTF-16 code units, which
 * is never fewer, so text that a form accepts is always within the limit.
 */
export const TEXT_LIMITS = {
  id: 64,
  name: 80,
  strength: 40,
  relation: 40,
  bloodType: 20,
  symptomText: 80,
  note: 500,
  message: 300,
  cardText: 500,
  phrase: 200,
  question: 200,
} as const;

export const COUNT_LIMITS = {
  scheduledTimes: 8,
  scheduleRevisions: 500,
  messageTemplates: 5,
  speechPhrases: 6,
  doctorQuestions: 6,
  timingMedications: 100,
} as const;

export const MAX_DOSE_AMOUNT = 9999;
export const MAX_ORDER = 1_000_000;
export const MAX_OFFSET_MINUTES = 18 * 60;
/** 2200-01-01T00:00:00Z. */
export const MAX_INSTANT = 7_258_118_400_000;
export const TEXT_SCALE_RANGE = { min: 1, max: 2 } as const;
