import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import {
  pressControl,
  renderApp,
  renderMedications,
  waitForStoredText,
} from '../support/renderApp';

const levodopa = factory.buildMedication({ scheduledTimes: ['08:00', '12:00'] });

describe('the medication form', () => {
  async function renderEditForm(medication = levodopa) {
    const app = await renderMedications({ records: [medication] });
    await pressControl(/^Levodopa/);
    return app;
  }

  test('is reached from a dose form that has no medication to offer', async () => {
    await renderApp();
    await pressControl('History', 'tab');
    await pressControl('Add entry');
    await pressControl('Dose');
    await pressControl('Open Medications');
    await pressControl('Add medication');

    expect(screen.getByRole('heading', { name: 'Add medication' })).toBeOnTheScreen();
  });

  test('offers reminders after the first schedule is saved', async () => {
    await renderMedications();
    await pressControl('Add medication');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Rasagiline');
    await pressControl('Add a time');
    await pressControl('Done');
    await pressControl('Save');

    expect(await screen.findByText('Would you like reminders?')).toBeOnTheScreen();
  });

  test('saves the form chosen in the picker', async () => {
    await renderEditForm(factory.buildMedication());
    if (Platform.OS === 'ios') await pressControl('Form: Tablet');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'patch');
    if (Platform.OS === 'ios') await pressControl('Done');
    await pressControl('Save');

    expect(await screen.findByText('1 patch, no set times')).toBeOnTheScreen();
  });

  test('keeps an amount with its time when another time is removed', async () => {
    await renderEditForm();
    await pressControl('Amount differs by time', 'switch');
    await pressControl('Amount at 12:00: more');
    await pressControl('Change 08:00');
    await pressControl('Remove this time');

    expect(screen.getByLabelText('Amount at 12:00')).toHaveDisplayValue('1.5');
  });

  test('shows the error of an amount at one time', async () => {
    await renderEditForm();
    await pressControl('Amount differs by time', 'switch');
    fireEvent.changeText(screen.getByLabelText('Amount at 12:00'), '0');
    await pressControl('Save');

    expect(await screen.findByText('The amount must be more than 0.')).toBeOnTheScreen();
  });

  test('refuses a time that is already in the list', async () => {
    await renderEditForm(factory.buildMedication({ scheduledTimes: ['08:00', '09:00'] }));
    await pressControl('Change 08:00');
    await pressControl('Time: 1 hour later');
    await pressControl('Done');

    expect(screen.getByText(/09:00 is already in the list/)).toBeOnTheScreen();
  });

  test('saves an end date', async () => {
    await renderEditForm(factory.buildMedication());
    await pressControl('End date: No end date');
    await pressControl('End date: 1 day later');
    await pressControl('Done');
    await pressControl('Save');

    expect(await screen.findByText('Until 5 May 2026')).toBeOnTheScreen();
  });

  test('a mistyped past end date can be cleared', async () => {
    await renderEditForm();
    await pressControl('End date: No end date');
    await pressControl('End date: 1 day earlier');
    await pressControl('Done');
    await pressControl('Save');
    await pressControl(/^Levodopa/);
    await pressControl(/^End date:/);
    await pressControl('No end date');
    await pressControl('Save');

    expect(await screen.findByText('Current')).toBeOnTheScreen();
  });

  test('keeps a field that another phone changed while the form was open', async () => {
    const { server, controls, platform } = await renderEditForm();
    fireEvent.changeText(screen.getByLabelText('Strength (optional)'), '125 mg');
    const record = {
      ...levodopa.record,
      name: 'Madopar',
      updatedAt: levodopa.record.updatedAt + 1,
    };
    server.seedRecords(TEST_USER_ID, [{ entity: 'medications', record }]);
    await act(async () => controls.setVisibility('background'));
    await act(async () => controls.setVisibility('active'));
    await waitForStoredText(platform, 'Madopar');
    await pressControl('Save');

    expect(await screen.findByText('Madopar 125 mg')).toBeOnTheScreen();
  });

  test('Start again also saves pending edits', async () => {
    await renderEditForm(factory.buildMedication({ endDate: '2026-02-01' }));
    await pressControl('Usual amount: more');
    await pressControl('Start again');
    await pressControl('Yes, start again');

    expect(await screen.findByText('1½ tablets, no set times')).toBeOnTheScreen();
  });
});
