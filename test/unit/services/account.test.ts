import { eraseAccountData } from '../../../src/services/account';
import { factory, KEY_PREFIX, launchPhone, NOW, USER_ID } from '../../support/syncHarness';

beforeEach(() => void jest.useFakeTimers());

test('close waits for a save that has started', async () => {
  const phone = await launchPhone();
  void phone.repository.save([factory.buildSymptom('2025-01-10T08:00Z')]);

  await phone.close();

  expect((await launchPhone(phone)).getSyncState().pendingCount).toBe(1);
});

test('a reply that arrives after close writes nothing', async () => {
  const phone = await launchPhone();
  jest
    .spyOn(phone.remote, 'writeRecord')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 10_000)));
  await phone.repository.save([factory.buildSymptom(NOW)]);
  phone.sync.start();
  await jest.advanceTimersByTimeAsync(0);

  await phone.close();
  const valuesAtClose = new Map(phone.storage.values);
  await jest.runAllTimersAsync();

  expect(phone.storage.values).toEqual(valuesAtClose);
});

test("eraseAccountData removes only that account's keys", async () => {
  const phone = await launchPhone();
  await phone.repository.save([factory.buildSymptom(NOW)]);
  await phone.sync.syncNow();
  await phone.close();
  phone.storage.values.set(`diary/${USER_ID}0/format`, '1');

  await eraseAccountData(phone.storage, USER_ID);

  expect([...phone.storage.values.keys()]).toEqual([`diary/${USER_ID}0/format`]);
});

test('an interrupted erase leads to a full restore at the next sign-in', async () => {
  const phone = await launchPhone();
  await phone.sync.syncNow();
  await phone.close();
  jest.spyOn(phone.storage, 'listKeys').mockRejectedValueOnce(new Error('Killed'));

  await expect(eraseAccountData(phone.storage, USER_ID)).rejects.toThrow('Killed');

  expect(phone.storage.values.has(`${KEY_PREFIX}format`)).toBe(true);
  expect((await launchPhone(phone)).getSyncState().restore).not.toBeNull();
});
