import { formatDoseAmount } from '../labels';
import type { MedicationForm, Regimen } from '../records/medication';
import type { ClockTime } from '../time/calendar';

interface RegimenDose {
  time: ClockTime;
  amount: number;
}

/** Pairs each scheduled time with its amount, ascending by time. */
export function listRegimenDoses(regimen: Regimen): RegimenDose[] {
  return regimen.scheduledTimes.map((time, index) => ({
    time,
    amount: regimen.scheduledAmounts[index] ?? regimen.doseAmount,
  }));
}

/** Formats one line per distinct amount: "1½ tablets at 06:00", "1 tablet at 09:00, 12:00". */
export function formatRegimenLines(regimen: Regimen, form: MedicationForm): string[] {
  const doses = listRegimenDoses(regimen);
  if (doses.length === 0) return [`${formatDoseAmount(regimen.doseAmount, form)}, no set times`];

  const amounts = [...new Set(doses.map((dose) => dose.amount))];
  return amounts.map((amount) => {
    const times = doses.filter((dose) => dose.amount === amount).map((dose) => dose.time);
    return `${formatDoseAmount(amount, form)} at ${times.join(', ')}`;
  });
}

export function formatRegimen(regimen: Regimen, form: MedicationForm): string {
  return formatRegimenLines(regimen, form).join('; ');
}
