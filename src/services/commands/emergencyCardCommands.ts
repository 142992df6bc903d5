import { createInitialCardFields, type CardFields } from '../../domain/emergency/card';
import { createCardInput, type CardDraft } from '../../domain/emergency/cardDraft';
import { phrasesInput, type PhrasesDraft } from '../../domain/emergency/phrases';
import { pickChangedFields } from '../../domain/input/changedFields';
import { parseDraft } from '../../domain/input/draft';
import type { PhoneRegion } from '../../domain/input/phone';
import { EMERGENCY_CARD_ID, type EmergencyCard } from '../../domain/records/emergencyCard';
import { createFailure, createSuccess, type Result } from '../../domain/refusal';
import { getLocalDay } from '../../domain/time/calendar';
import { createRecordFields, defineCommand, type CommandContext } from './command';

async function storeChanges(
  context: CommandContext,
  changes: Partial<CardFields>,
): Promise<Result> {
  // The card has a fixed id, so one saved before the restore would replace the server's copy.
  if (!context.hasReferenceData()) {
    return createFailure({
      code: 'restoring',
      message: 'Your card has not reached this phone yet. Connect to the internet, then try again.',
    });
  }
  const { emergencyCard, profile } = context.repository.store.getState();
  const card: EmergencyCard = emergencyCard ?? {
    ...createRecordFields(context),
    ...createInitialCardFields(profile?.displayName),
    id: EMERGENCY_CARD_ID,
  };
  // An unedited initial card would replace one from another device that is not pulled yet.
  if (!emergencyCard && Object.keys(pickChangedFields(card, changes)).length === 0) {
    return createSuccess(undefined);
  }
  await context.repository.save([{ entity: 'emergencyCard', record: { ...card, ...changes } }]);
  return createSuccess(undefined);
}

/** Fields absent from `changes` keep their stored values. */
export const updateEmergencyCard = defineCommand(
  async (context, changes: Partial<CardDraft>, region: PhoneRegion | null) => {
    const today = getLocalDay(context.clock.now(), context.clock);
    const parsed = parseDraft(createCardInput(region, today).partial(), changes);
    return parsed.ok ? storeChanges(context, parsed.value) : parsed;
  },
);

export const saveSpeechPhrases = defineCommand(async (context, draft: PhrasesDraft) => {
  const parsed = parseDraft(phrasesInput, draft);
  return parsed.ok ? storeChanges(context, { speechPhrases: parsed.value }) : parsed;
});
