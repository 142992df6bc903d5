import { z } from 'zod';

import { createOptionalTextInput, createRequiredTextInput } from '../input/draft';
import { createPhoneInput, formatPhone, type PhoneRegion } from '../input/phone';
import type { Contact } from '../records/contact';
import { TEXT_LIMITS } from '../records/limits';

export function createContactInput(region: PhoneRegion | null) {
  return z.object({
    name: createRequiredTextInput(TEXT_LIMITS.name, 'Enter a name.'),
    phone: createPhoneInput(region),
    relation: createOptionalTextInput(TEXT_LIMITS.relation),
    isEmergency: z.boolean(),
  });
}

export type ContactDraft = z.input<ReturnType<typeof createContactInput>>;

export function toContactDraft({ name, phone, relation, isEmergency }: Contact): ContactDraft {
  return { name, phone: formatPhone(phone), relation: relation ?? '', isEmergency };
}
