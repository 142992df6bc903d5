import { deviceClock } from '../../src/adapters/device/clock';
import { provisionAccount } from '../backend/accounts';
import { generateDiary } from './generateDiary';
import { createRecordFactory } from './recordFactory';
import { SAMPLE_NAME } from './samplePatient';
import { readServerRecords, writeServerRecords } from './serverRecords';

const SAMPLE_EMAIL = 'margaret@example.com';
const SAMPLE_DAY_COUNT = 92;

/** Creates the sample patient's account and diary, unless an earlier run has. */
export async function seedSamplePatient() {
  const { userId, accountId } = await provisionAccount({
    email: SAMPLE_EMAIL,
    displayName: SAMPLE_NAME,
  });
  const medications = await readServerRecords(userId, 'medications');
  if (medications.length === 0) {
    const options = { now: deviceClock.now(), zone: deviceClock, dayCount: SAMPLE_DAY_COUNT };
    await writeServerRecords(generateDiary(createRecordFactory(userId), options));
  }
  return { email: SAMPLE_EMAIL, accountId };
}
