import fc from 'fast-check';

import { createRecordFactory } from '../../../../dev/sample/recordFactory';
import { renderWalletCardHtml } from '../../../../src/services/print/walletCard';
import { layOutPanels } from '../../../../src/services/print/walletPanels';
import { listWalletSections } from '../../../../src/services/print/walletSections';
import { buildMaximalCardContent } from '../../../support/cardContents';

const factory = createRecordFactory('user');

function createTextSection(text) {
  return { heading: 'Notes', entries: [[{ text, style: 'regular' }]] };
}

test('prints every field of the card', () => {
  const textFields = {
    fullName: 'Ann Lee',
    conditions: 'Asthma',
    allergies: 'Latex',
    hospitalName: 'City Hospital',
    doctorName: 'Dr Rao',
    bloodType: 'AB+',
    notes: 'Key under the mat',
    emergencyNumber: '10177',
    implantedDevices: 'Brain stimulator',
    swallowingNeeds: 'Thickened drinks',
    doctorInstructions: 'Keep my usual times',
  };
  const card = factory.buildEmergencyCard({
    ...textFields,
    birthDate: '1950-03-07',
    hospitalPhone: '+442079460500',
  }).record;
  const medications = [factory.buildMedication({ scheduledTimes: ['06:00', '09:00'] }).record];
  const contacts = [factory.buildContact({ relation: 'Daughter' }).record];

  const markup = renderWalletCardHtml({ card, medications, contacts }, '2026-05-04');

  const expectedTexts = [
    ...Object.values(textFields),
    '7 March 1950',
    '+44 20 7946 0500',
    '1\u00A0tablet at 06:00, 09:00',
    'Helen Ward (Daughter)',
    '+44 20 7946 0123',
    'Self-recorded, printed 4 May 2026',
  ];
  expect(expectedTexts.filter((text) => !markup.includes(text))).toEqual([]);
});

test('every empty field reads "Not entered"', () => {
  const card = factory.buildEmergencyCard().record;
  const sections = listWalletSections({ card, medications: [], contacts: [] });
  const texts = sections.map(({ entries }) => entries[0][0].text);
  expect(new Set(texts)).toEqual(new Set(['Not entered']));
});

test('markup in any field is escaped', () => {
  const markup = renderWalletCardHtml(buildMaximalCardContent('<img> '), '2026-05-04');
  expect(markup).toContain('&lt;img&gt;');
  expect(markup).not.toContain('<img');
});

test('the layout preserves every visible character, in order', () => {
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  const texts = fc.string({ unit: 'grapheme', maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(fc.oneof(texts, fc.lorem({ maxCount: 100 })), (text) => {
      const lines = layOutPanels([createTextSection(text)]).flat();
      const bodyLines = lines.filter(({ style }) => style !== 'heading').map((line) => line.text);
      expect(removeWhitespace(bodyLines.join(''))).toBe(removeWhitespace(text));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a section that spans two panels repeats its heading', () => {
  const [, secondPanel] = layOutPanels([createTextSection('word '.repeat(100))]);
  expect(secondPanel[0]).toEqual({ text: 'Notes (continued)', style: 'heading' });
});

test('a medication and its times share a panel', () => {
  const entries = Array(12).fill([
    { text: 'Levodopa', style: 'bold' },
    { text: '1\u00A0tablet at 06:00', style: 'regular' },
  ]);
  const panels = layOutPanels([{ heading: 'Current medications', entries }]);
  expect(panels.map((lines) => lines.at(-1).text)).toEqual(Array(3).fill('1\u00A0tablet at 06:00'));
});
