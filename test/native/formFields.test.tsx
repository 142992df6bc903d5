import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { factory } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

const getFieldHint = (label: string) => screen.getByLabelText(label).props.accessibilityHint;

async function openDoseForm(medicationFields = {}) {
  await renderApp({ records: [factory.buildMedication(medicationFields)] });
  await pressControl('History', 'tab');
  await pressControl('Add entry');
  await pressControl('Dose');
}

afterEach(() => jest.restoreAllMocks());

describe('a field states what it accepts before any refusal', () => {
  test.each([
    ['Local emergency number', /2 to 6 digits/],
    ['Hospital phone', /area code.*no extension/],
  ])('%s', async (label, expectedHint) => {
    await renderApp();
    await pressControl('Emergency card');
    await pressControl('Edit card');
    expect(getFieldHint(label)).toMatch(expectedHint);
  });

  test.each([
    ['tablet', /number of tablets in one dose/],
    ['liquid', /One dose as a number.*unit on your prescription/],
  ])('the amount of a logged %s dose', async (form, expectedHint) => {
    await openDoseForm({ form });
    expect(getFieldHint('Amount')).toMatch(expectedHint);
  });

  test.each(['Usual amount', 'Amount at 12:00'])(
    '%s, when amounts differ by time',
    async (label) => {
      const medication = factory.buildMedication({
        form: 'capsule',
        scheduledTimes: ['08:00', '12:00'],
        scheduledAmounts: [2, 1],
      });
      await renderApp({ records: [medication] });
      await pressControl('Health', 'tab');
      await pressControl(/^Medications/);
      await pressControl(/^Levodopa/);
      expect(getFieldHint(label)).toMatch(/number of capsules in one dose/);
    },
  );
});

test('the dose form writes a half as a decimal, which its keypad can type', async () => {
  await openDoseForm({ doseAmount: 0.5 });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.5');
});

test('a select field keeps its chevron at the largest text size', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 2 });
  await openDoseForm();
  const button = screen.getByRole('button', { name: 'Medication: Levodopa' });
  expect(within(button).UNSAFE_queryByProps({ name: 'chevron-down' })).not.toBeNull();
});

test('a refusal of several fields gives their count', async () => {
  await renderApp();
  await pressControl('History', 'tab');
  await pressControl('Add entry');
  await pressControl('Symptom');
  await pressControl('Save');
  expect(await screen.findByText(/check the 2 marked fields/)).toBeOnTheScreen();
});
