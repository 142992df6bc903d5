import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTombstone } from '../../src/domain/records/entities';
import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { pressControl, renderApp, waitForStoredText } from '../support/renderApp';

const levodopa = factory.buildMedication();

async function pullDeletion({ server, controls, platform }) {
  const record = { ...levodopa.record, updatedAt: platform.clock.now() };
  server.seedRecords(TEST_USER_ID, [createTombstone({ ...levodopa, record })]);
  await act(async () => controls.setVisibility('background'));
  await act(async () => controls.setVisibility('active'));
  await waitForStoredText(platform, '"deleted":true');
}

describe('after another phone deletes a medication', () => {
  test('its open form reports the deletion on Save', async () => {
    const app = await renderApp({ records: [levodopa] });
    await pressControl('Health', 'tab');
    await pressControl(/^Medications/);
    await pressControl(/^Levodopa/);
    fireEvent.changeText(screen.getByLabelText('Strength (optional)'), '125 mg');
    await pullDeletion(app);

    await pressControl('Save');

    expect(screen.getByText(/This medication has been deleted/)).toBeOnTheScreen();
  });

  test('an open dose form marks the medication field on Save', async () => {
    const app = await renderApp({ records: [levodopa] });
    await pressControl('History', 'tab');
    await pressControl('Add entry');
    await pressControl('Dose');
    await pullDeletion(app);

    await pressControl('Save');

    expect(screen.getByText('Choose one of your medications.')).toBeOnTheScreen();
  });
});
