import { useState } from 'react';

import { useCommandContext } from '../../contexts/AccountContext';
import type { Round } from '../../domain/adherence/rounds';
import type { ScheduledDose } from '../../domain/adherence/scheduledDoses';
import { checkRecentDoseTime } from '../../domain/doses/checkDose';
import { planDose } from '../../domain/doses/planDose';
import { formatMedicationName } from '../../domain/labels';
import type { DiaryEvents } from '../../domain/records/events';
import { MINUTE_MS, type Instant } from '../../domain/time/calendar';
import { formatDuration } from '../../domain/time/format';
import { createRoundRequest, logDoses, logRound } from '../../services/commands/doseCommands';
import { Sheet } from '../common/Sheet';
import { DoseList } from './DoseList';
import { DoseOptions } from './DoseOptions';
import { DoseQuestionBody } from './DoseQuestionBody';
import { NoMedications } from './NoMedications';
import { TimeChooser } from './TimeChooser';
import { useDoseLogger } from './useDoseLogger';
import { useDoseSchedule } from './useDoseSchedule';

const QUICK_MINUTES_AGO = [15, 30, 60, 120];

interface DoseSheetProps {
  events: DiaryEvents;
  onClose: () => void;
}

/** Every step returns a `Sheet` as its root, so one native window stays open throughout. */
export function DoseSheet({ events, onClose }: DoseSheetProps) {
  const context = useCommandContext();
  const { clock } = context;
  const schedule = useDoseSchedule(events);
  const { submitCommand, question } = useDoseLogger(onClose);
  const [takenAt, setTakenAt] = useState<Instant>();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const doses = schedule.activeMedications.map((medication) =>
    planDose(medication, schedule.rounds, takenAt ?? schedule.now, clock),
  );
  const selectedDose = doses.find((dose) => dose.medication.id === selectedId);

  function logMedication(medicationId: string, amount: number) {
    const request = { doses: [{ medicationId, amount }], takenAt };
    return submitCommand((allowDuplicate) => logDoses(context, { ...request, allowDuplicate }));
  }

  function logWholeRound(round: Round) {
    const request = { ...createRoundRequest(round), takenAt };
    return submitCommand((allowDuplicate) => logRound(context, { ...request, allowDuplicate }));
  }

  function skipDose({ day, time, medication }: ScheduledDose) {
    return submitCommand(() =>
      logRound(context, { day, time, medicationIds: [medication.id], status: 'skipped' }),
    );
  }

  function chooseTime(instant: Instant) {
    const refusal = checkRecentDoseTime(instant, clock.now());
    if (refusal) return refusal;
    setTakenAt(instant);
    setIsChoosingTime(false);
    return null;
  }

  if (question) {
    return (
      <Sheet title={question.title} onClose={question.onCancel}>
        <DoseQuestionBody question={question} doseLogs={schedule.doseLogs} />
      </Sheet>
    );
  }
  if (isChoosingTime) {
    return (
      <Sheet title="When did you take it?" onClose={() => setIsChoosingTime(false)}>
        <TimeChooser
          quickChoices={QUICK_MINUTES_AGO.map((minutes) => ({
            label: `${formatDuration(minutes)} ago`,
            getInstant: () => clock.now() - minutes * MINUTE_MS,
          }))}
          initialValue={takenAt ?? schedule.now}
          confirmPrefix="Continue with"
          onChoose={chooseTime}
        />
      </Sheet>
    );
  }
  if (selectedDose) {
    const { id, name, strength } = selectedDose.medication;
    return (
      <Sheet title={formatMedicationName(name, strength)} onClose={() => setSelectedId(null)}>
        <DoseOptions
          dose={selectedDose}
          schedule={schedule}
          onLog={(amount) => logMedication(id, amount)}
          onSkip={skipDose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="What did you take?" onClose={onClose}>
      {doses.length === 0 ? (
        <NoMedications onLeave={onClose} />
      ) : (
        <DoseList
          doses={doses}
          schedule={schedule}
          takenAt={takenAt}
          onChooseTime={() => setIsChoosingTime(true)}
          onLogRound={logWholeRound}
          onLogMedication={logMedication}
          onShowOptions={setSelectedId}
        />
      )}
    </Sheet>
  );
}
