import { screen } from '@testing-library/react-native';

import { eraseAccountData } from '../../src/services/account';
import { TEST_USER_ID } from '../support/createTestPlatform';
import { openCard, reconnectNetwork } from '../support/emergencyCard';
import { pressControl } from '../support/renderApp';

function openCardBeforeRestore() {
  return openCard({
    async beforeLaunch({ platform, server }) {
      await eraseAccountData(platform.storage, TEST_USER_ID);
      server.setReachable(false);
    },
  });
}

describe('before the restore', () => {
  test('the card does not claim that allergies were not entered', async () => {
    await openCardBeforeRestore();
    expect(screen.getByTestId('card-entry-Allergies')).toHaveTextContent(/Not on this phone yet/);
  });

  test('the waiting form links to the cause of the delay', async () => {
    await openCardBeforeRestore();
    await pressControl('Edit card');
    await pressControl('Open Backup');
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('the form waits, then opens with the restored card', async () => {
    const { controls } = await openCardBeforeRestore();
    await pressControl('Edit card');
    expect(screen.queryByLabelText('Allergies')).toBeNull();
    await reconnectNetwork(controls);
    expect(await screen.findByLabelText('Allergies')).toHaveDisplayValue('Penicillin');
  });
});
