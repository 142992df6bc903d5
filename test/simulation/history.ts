import fc from 'fast-check';

import { NETWORK_MODES } from './faultyRemote';
import { STORAGE_MODES } from './faultyStorage';
import { USER_ACTIONS } from './userActions';

type ActionName = keyof typeof USER_ACTIONS;

/** Listed again so that phones often change the same few records. */
const CONFLICTING_ACTIONS: ActionName[] = [
  'logSymptom',
  'moveSymptom',
  'moveSymptom',
  'moveSymptom',
  'moveOffPeriod',
  'deleteEvent',
];

function defineStep<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ type, ...values })) };
}

const choice = fc.nat(9999);
const action = fc.constantFrom(
  ...(Object.keys(USER_ACTIONS) as ActionName[]),
  ...CONFLICTING_ACTIONS,
);

const stepArbitrary = fc.oneof(
  defineStep(40, 'act', { action, choice }),
  defineStep(3, 'undo', {}),
  defineStep(1, 'logBurst', {}),
  defineStep(8, 'sync', {}),
  defineStep(8, 'setNetwork', { mode: fc.constantFrom(...NETWORK_MODES) }),
  defineStep(4, 'setStorage', { mode: fc.constantFrom('healthy', ...STORAGE_MODES) }),
  defineStep(3, 'kill', {}),
  defineStep(6, 'killAfterWrites', { writeCount: fc.integer({ min: 1, max: 8 }) }),
  defineStep(1, 'damageValue', { choice }),
  defineStep(2, 'setClockError', { dayCount: fc.constantFrom(0, -1, 1) }),
  defineStep(1, 'expireSignIn', {}),
  defineStep(1, 'signInAsOtherUser', {}),
  defineStep(3, 'signInAgain', {}),
  defineStep(1, 'switchAccount', {}),
);

export const historyArbitrary = fc.record({
  /** Seeds the latencies and the faults of individual calls. */
  seed: fc.noShrink(fc.nat()),
  phoneCount: fc.integer({ min: 2, max: 3 }),
  steps: fc.array(
    fc.record({
      phoneIndex: fc.nat(5),
      step: stepArbitrary,
      /** A save is uploaded after 300 ms, so the middle values find it in flight. */
      pauseMs: fc.constantFrom(0, 20, 310, 400, 600, 2_000, 70_000),
    }),
    { minLength: 1, maxLength: 60, size: 'max' },
  ),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof stepArbitrary>;
export type History = ValueOf<typeof historyArbitrary>;
