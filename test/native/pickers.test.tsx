import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, waitForStoredText } from '../support/renderApp';

async function openSymptomForm(now = '2026-05-04T10:20+01:00') {
  const { platform } = await renderApp({ now, zone: 'Europe/London' });
  await pressControl('Symptom');
  await pressControl('Tremor');
  await pressControl('Add a note or other time');
  return platform;
}

describe('the inline time picker', () => {
  test.each([
    ['Done', '07'],
    ['Close', '10'],
  ])('after %s, the hour is %s', async (buttonLabel, expectedHour) => {
    const { picker } = await openSymptomForm();
    await pressControl(/Use the clock/);
    fireEvent(screen.UNSAFE_getByType(picker.Component), 'change', '07:45');

    await pressControl(buttonLabel);

    expect(screen.getByText(expectedHour)).toBeOnTheScreen();
  });

  test('Done keeps an unchanged time in the hour that repeats when clocks go back', async () => {
    const secondOccurrence = '2026-10-25T01:30+00:00';
    const platform = await openSymptomForm(secondOccurrence);
    await pressControl(/Use the clock/);

    await pressControl('Done');

    await pressControl(/^3/, 'radio');
    await pressControl('Save');
    await waitForStoredText(platform, `"at":${Date.parse(secondOccurrence)}`);
  });

  test('a time changed within the repeated hour stays in the same occurrence', async () => {
    const platform = await openSymptomForm('2026-10-25T01:30+00:00');
    await pressControl(/Use the clock/);
    fireEvent(screen.UNSAFE_getByType(platform.picker.Component), 'change', '01:20');

    await pressControl('Done');

    await pressControl(/^3/, 'radio');
    await pressControl('Save');
    await waitForStoredText(platform, `"at":${Date.parse('2026-10-25T01:20+00:00')}`);
  });
});

describe('the day sheet', () => {
  test.each([
    ['Done', /Yesterday\. Choose a day/],
    ['Close', /Today\. Choose a day/],
  ])('after %s, the day button matches %s', async (buttonLabel, expectedName) => {
    await openSymptomForm();
    await pressControl(/Choose a day/);
    await pressControl('Day: 1 day earlier');

    await pressControl(buttonLabel);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});
