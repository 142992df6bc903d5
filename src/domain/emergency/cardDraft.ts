import { z } from 'zod';

import { createOptionalTextInput, createTextInput } from '../input/draft';
import {
  createOptionalPhoneInput,
  emergencyNumberInput,
  formatPhone,
  type PhoneRegion,
} from '../input/phone';
import { TEXT_LIMITS } from '../records/limits';
import type { DayKey } from '../time/calendar';
import { createBirthDateInput, toBirthDateDraft } from './birthDate';
import type { CardFields } from './card';

export function createCardInput(region: PhoneRegion | null, today: DayKey) {
  const nameInput = createTextInput(TEXT_LIMITS.name);
  const cardTextInput = createTextInput(TEXT_LIMITS.cardText);
  // In the form's order, so that the topmost invalid field takes the focus.
  return z.object({
    fullName: nameInput,
    birthDate: createBirthDateInput(today),
    emergencyNumber: emergencyNumberInput,
    allergies: cardTextInput,
    implantedDevices: cardTextInput,
    swallowingNeeds: cardTextInput,
    doctorInstructions: cardTextInput,
    conditions: cardTextInput,
    bloodType: createOptionalTextInput(TEXT_LIMITS.bloodType),
    notes: createOptionalTextInput(TEXT_LIMITS.cardText),
    doctorName: nameInput,
    hospitalName: nameInput,
    hospitalPhone: createOptionalPhoneInput(region),
  });
}

export type CardDraft = z.input<ReturnType<typeof createCardInput>>;

export function toCardDraft(card: CardFields): CardDraft {
  return {
    fullName: card.fullName,
    birthDate: toBirthDateDraft(card.birthDate),
    emergencyNumber: card.emergencyNumber ?? '',
    allergies: card.allergies,
    implantedDevices: card.implantedDevices,
    swallowingNeeds: card.swallowingNeeds,
    doctorInstructions: card.doctorInstructions,
    conditions: card.conditions,
    bloodType: card.bloodType ?? '',
    notes: card.notes ?? '',
    doctorName: card.doctorName,
    hospitalName: card.hospitalName,
    hospitalPhone: card.hospitalPhone ? formatPhone(card.hospitalPhone) : '',
  };
}
