import { screen } from '@testing-library/react-native';

import { factory, TEST_USER_ID } from '../support/createTestPlatform';
import { reconnectNetwork } from '../support/emergencyCard';
import { pressControl, renderApp, waitForStoredText } from '../support/renderApp';
import { editRecord } from '../support/syncHarness';

const ORIGINAL_TEXT = 'Original text';
const REMOTE_TEXT = 'Text from another phone';

const contact = factory.buildContact({ name: 'Helen', messages: [ORIGINAL_TEXT] });
const question = factory.buildQuestion(ORIGINAL_TEXT);
const card = factory.buildEmergencyCard({ speechPhrases: [ORIGINAL_TEXT] });

async function pullRemoteEdit({ server, controls, platform }, change, fields) {
  const updatedAt = platform.clock.now();
  server.seedRecords(TEST_USER_ID, [editRecord(change, { ...fields, updatedAt })]);
  await reconnectNetwork(controls);
  await waitForStoredText(platform, REMOTE_TEXT);
}

describe("saving an unchanged form keeps another device's edit of", () => {
  test('a message', async () => {
    const device = await renderApp({ records: [contact] });
    await pressControl('Contacts', 'tab');
    await pressControl('Edit Helen');
    await pressControl(/^Edit message/);
    const messageTemplates = [{ ...contact.record.messageTemplates[0], text: REMOTE_TEXT }];
    await pullRemoteEdit(device, contact, { messageTemplates });

    await pressControl('Save');

    expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
  });

  test('a question', async () => {
    const device = await renderApp({ records: [question] });
    await pressControl('Consultation', 'tab');
    await pressControl(ORIGINAL_TEXT);
    await pullRemoteEdit(device, question, { text: REMOTE_TEXT });

    await pressControl('Save');

    expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
  });

  test('the phrases', async () => {
    const device = await renderApp({ records: [card] });
    await pressControl('Emergency card');
    await pressControl('Speak for me');
    await pressControl('Edit phrases');
    await pullRemoteEdit(device, card, { speechPhrases: [REMOTE_TEXT] });

    await pressControl('Save');

    expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
  });
});
