import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { factory } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

const DOSE_SHEET_TITLE = 'What did you take?';

function renderDiary() {
  const medication = factory.buildMedication({ scheduledTimes: ['08:00'] });
  return renderApp({ now: '2026-05-04T10:00Z', zone: 'UTC', records: [medication] });
}

function countSheetWindows() {
  return screen.UNSAFE_queryAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal).length;
}

test('a reminder question opens above an open sheet, in a window that can stack', async () => {
  const { controls } = await renderDiary();
  await pressControl(/^Took dose/);
  await screen.findByText(DOSE_SHEET_TITLE);

  const deliveredAt = Date.parse('2026-05-04T08:00Z');
  await act(async () =>
    controls.respondToReminder({ action: 'taken', roundTime: '08:00', deliveredAt }),
  );
  await screen.findByText('When did you take it?');

  expect(countSheetWindows()).toBe(2);
});

test('Android’s Back and VoiceOver’s escape gesture close a sheet', async () => {
  await renderDiary();
  await pressControl(/^Took dose/);

  const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  fireEvent(await screen.findByText(DOSE_SHEET_TITLE), eventName);

  expect(screen.queryAllByText(DOSE_SHEET_TITLE).length).toBe(0);
});

test('a log removes the window of its sheet, which would block every touch', async () => {
  await renderDiary();
  await pressControl(/^Took dose/);

  await pressControl(/^Log Levodopa/);

  expect(countSheetWindows()).toBe(0);
});

test('the report sheet is closed while the share sheet is open', async () => {
  const { platform } = await renderDiary();
  platform.documents.sharePdf.mockReturnValue(new Promise(() => undefined));
  await pressControl('Consultation', 'tab');
  await pressControl('Print or share');

  await pressControl('Share as PDF');

  expect(screen.queryAllByText('Report for your doctor').length).toBe(0);
});
