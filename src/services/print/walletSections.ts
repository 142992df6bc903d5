import {
  CARD_LABELS,
  formatContactName,
  NOT_ENTERED,
  type CardContent,
} from '../../domain/emergency/card';
import { formatPhone } from '../../domain/input/phone';
import { formatMedicationName } from '../../domain/labels';
import { formatRegimenLines } from '../../domain/medications/regimen';
import { formatDay } from '../../domain/time/format';
import type { WalletLine, WalletSection } from './walletPanels';

function createEntry(title: string, details: readonly string[]): WalletLine[] {
  return [
    { text: title, style: 'bold' },
    ...details.map((text): WalletLine => ({ text, style: 'regular' })),
  ];
}

function createSection(field: keyof typeof CARD_LABELS, entries: WalletLine[][]): WalletSection {
  return {
    heading: CARD_LABELS[field],
    entries: entries.length > 0 ? entries : [[{ text: NOT_ENTERED, style: 'regular' }]],
  };
}

function createTextSection(
  field: keyof typeof CARD_LABELS,
  text: string | null,
  style: WalletLine['style'] = 'regular',
): WalletSection {
  return createSection(field, text ? [[{ text, style }]] : []);
}

/** Lists the sections by urgency. The last logged dose is omitted, since paper cannot update. */
export function listWalletSections({ card, medications, contacts }: CardContent): WalletSection[] {
  const medicationEntries = medications.map((medication) =>
    createEntry(
      formatMedicationName(medication.name, medication.strength),
      formatRegimenLines(medication, medication.form),
    ),
  );
  const contactEntries = contacts.map((contact) =>
    createEntry(formatContactName(contact), [formatPhone(contact.phone)]),
  );
  return [
    createTextSection('fullName', card.fullName, 'bold'),
    createTextSection('birthDate', card.birthDate && formatDay(card.birthDate, 'long')),
    createTextSection('allergies', card.allergies, 'bold'),
    createTextSection('implantedDevices', card.implantedDevices, 'bold'),
    createSection('contacts', contactEntries),
    createTextSection('emergencyNumber', card.emergencyNumber),
    createSection('medications', medicationEntries),
    createTextSection('doctorInstructions', card.doctorInstructions),
    createTextSection('swallowingNeeds', card.swallowingNeeds),
    createTextSection('conditions', card.conditions),
    createTextSection('bloodType', card.bloodType),
    createTextSection('doctorName', card.doctorName),
    createTextSection('hospitalName', card.hospitalName),
    createTextSection('hospitalPhone', card.hospitalPhone && formatPhone(card.hospitalPhone)),
    createTextSection('notes', card.notes),
  ];
}
