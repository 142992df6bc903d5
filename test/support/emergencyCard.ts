import { act } from '@testing-library/react-native';

import { factory } from './createTestPlatform';
import { pressControl, renderApp } from './renderApp';

export const FIRST_PHRASE = "I have Parkinson's. I am not drunk. Please give me time.";

export const card = factory.buildEmergencyCard({
  allergies: 'Penicillin',
  emergencyNumber: '999',
  hospitalPhone: '+442079460500',
});
const levodopa = factory.buildMedication({ scheduledTimes: ['06:00', '09:00'] });
export const records = [
  card,
  levodopa,
  factory.buildMedication({ name: 'Amantadine', endDate: '2026-03-01' }),
  factory.buildDose(levodopa, '2026-05-04T09:10+01:00'),
  factory.buildContact({ name: 'Tom', phone: '+442079460456' }),
  factory.buildContact({ name: 'Helen', isEmergency: true, order: 1 }),
  factory.buildContact({ name: 'Ann', phone: '+442079460789', isEmergency: true, order: 2 }),
];

export const createRejectingMock = () =>
  jest.fn().mockRejectedValue(new Error('Native module failed'));

export async function openCard(options = {}) {
  const device = await renderApp({ records, ...options });
  await pressControl('Emergency card');
  return device;
}

export async function openSpeakScreen(options = {}) {
  const device = await openCard(options);
  await pressControl('Speak for me');
  return device;
}

export async function reconnectNetwork(controls) {
  await act(async () => {
    controls.setConnected(false);
    controls.setConnected(true);
  });
}
