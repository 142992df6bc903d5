import { fireEvent, screen } from '@testing-library/react-native';

import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { card, openCard, reconnectNetwork } from '../support/emergencyCard';
import { pressControl, waitForStoredText } from '../support/renderApp';

describe('card form', () => {
  test('a save keeps a field that another device changed while the form was open', async () => {
    const { server, controls, platform } = await openCard();
    await pressControl('Edit card');
    fireEvent.changeText(screen.getByLabelText('Blood type'), 'O+');
    const remoteFields = { ...card.record, allergies: 'Latex', updatedAt: platform.clock.now() };
    server.seedRecords(TEST_USER_ID, [factory.buildEmergencyCard(remoteFields)]);
    await reconnectNetwork(controls);
    await waitForStoredText(platform, 'Latex');

    await pressControl('Save');

    expect(await screen.findByText('O+')).toBeOnTheScreen();
    expect(screen.getByText('Latex')).toBeOnTheScreen();
  });

  test('a date of birth from the platform picker is saved', async () => {
    const { platform } = await openCard();
    await pressControl('Edit card');
    await pressControl('Date of birth: Use the calendar');
    fireEvent(screen.UNSAFE_getByType(platform.picker.Component), 'change', '1950-03-07');
    await pressControl('Done');
    await pressControl('Save');
    expect(await screen.findByTestId('card-entry-Date of birth')).toHaveTextContent(/7 March 1950/);
  });

  test('an incomplete date of birth is refused beside its field', async () => {
    await openCard();
    await pressControl('Edit card');
    fireEvent.changeText(screen.getByLabelText('Year of birth'), '1950');
    await pressControl('Save');
    expect(await screen.findByText('Enter the day, the month and the year.')).toBeOnTheScreen();
  });
});
