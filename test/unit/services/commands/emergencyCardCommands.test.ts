import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import { toCardDraft } from '../../../../src/domain/emergency/cardDraft';
import { listPhrases } from '../../../../src/domain/emergency/phrases';
import {
  saveSpeechPhrases,
  updateEmergencyCard,
} from '../../../../src/services/commands/emergencyCardCommands';
import { factory } from '../../../support/loggingDiary';

let context;

beforeEach(async () => {
  ({ context } = await createMemoryDiary({ now: '2026-05-04T12:00+01:00', zone: 'Europe/London' }));
});

const getCard = () => context.repository.store.getState().emergencyCard;
const createPhrasesDraft = (...texts) => ({ phrases: texts.map((text) => ({ text })) });

describe('card fields', () => {
  const TYPED_FIELDS = {
    birthDate: { day: '7', month: '3', year: '1950' },
    hospitalPhone: '020 7946 0500',
    emergencyNumber: '９９９',
    bloodType: ' A+ ',
  };
  const STORED_FIELDS = {
    birthDate: '1950-03-07',
    hospitalPhone: '+442079460500',
    emergencyNumber: '999',
    bloodType: 'A+',
  };

  beforeEach(() => updateEmergencyCard(context, TYPED_FIELDS, 'GB'));

  test('the first save creates the card with normalised values', () => {
    expect(getCard()).toMatchObject({ id: 'main', allergies: '', ...STORED_FIELDS });
  });

  test('a change keeps the other stored fields', async () => {
    await updateEmergencyCard(context, { allergies: 'Latex' }, 'GB');
    expect(getCard()).toMatchObject({ allergies: 'Latex', ...STORED_FIELDS });
  });

  test('an emptied optional field is stored as null', async () => {
    await updateEmergencyCard(context, { hospitalPhone: '', emergencyNumber: '' }, 'GB');
    expect(getCard()).toMatchObject({ hospitalPhone: null, emergencyNumber: null });
  });

  test('saving the whole draft in another region changes no value', async () => {
    const result = await updateEmergencyCard(context, toCardDraft(getCard()), 'JP');
    expect(result.ok).toBe(true);
    expect(getCard()).toMatchObject(STORED_FIELDS);
  });

  test('one invalid field refuses the whole change', async () => {
    const changes = { allergies: 'Latex', notes: 'x'.repeat(501) };
    const { refusal } = await updateEmergencyCard(context, changes, 'GB');
    expect(Object.keys(refusal.fieldErrors)).toEqual(['notes']);
    expect(getCard().allergies).toBe('');
  });

  test('saving phrases keeps the other stored fields', async () => {
    await saveSpeechPhrases(context, createPhrasesDraft('Help me'));
    expect(getCard()).toMatchObject({ speechPhrases: ['Help me'], ...STORED_FIELDS });
  });
});

describe('phrases', () => {
  test('an empty phrase is dropped', async () => {
    await saveSpeechPhrases(context, createPhrasesDraft(' ', 'Help me'));
    expect(listPhrases(getCard())).toEqual(['Help me']);
  });

  test('removing every phrase restores the defaults', async () => {
    await saveSpeechPhrases(context, createPhrasesDraft('Help me'));
    await saveSpeechPhrases(context, createPhrasesDraft(''));
    expect(listPhrases(getCard())[0]).toBe(
      "I have Parkinson's. I am not drunk. Please give me time.",
    );
  });

  test('a phrase over the limit is reported at its own field', async () => {
    const { refusal } = await saveSpeechPhrases(context, createPhrasesDraft('', 'x'.repeat(201)));
    expect(Object.keys(refusal.fieldErrors)).toEqual(['phrases.1.text']);
  });
});

test.each([
  ['card fields', () => updateEmergencyCard(context, { allergies: 'Latex' }, 'GB')],
  ['phrases', () => saveSpeechPhrases(context, createPhrasesDraft('Help me'))],
])('saving %s is refused until the card has been restored', async (_name, runCommand) => {
  context.hasReferenceData = () => false;
  const { refusal } = await runCommand();
  expect(refusal.code).toBe('restoring');
  expect(getCard()).toBeNull();
});

test('an unchanged save of the initial card keeps a card that has not been pulled yet', async () => {
  const diary = await createMemoryDiary({ now: '2026-05-04T12:00Z' });
  const remoteCard = factory.buildEmergencyCard({ allergies: 'Penicillin' });
  diary.server.seedRecords(diary.account.userId, [remoteCard]);

  await updateEmergencyCard(diary.context, {}, 'GB');
  await diary.account.sync.syncNow();

  expect(diary.account.repository.store.getState().emergencyCard).toEqual(remoteCard.record);
});
