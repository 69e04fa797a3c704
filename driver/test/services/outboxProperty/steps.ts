import fc from 'fast-check';

export const TRIP_COUNT = 2;

function createStep<const Type extends string, Fields extends object = object>(
  weight: number,
  type: Type,
  fields: fc.Arbitrary<Fields> = fc.constant({} as Fields),
) {
  return { weight, arbitrary: fields.map((values) => ({ type, ...values })) };
}

const tripIndex = fc.nat(TRIP_COUNT - 1);
const networkMode = fc.constantFrom('online', 'offline', 'lost_response', 'server_error', 'captive_portal');

const stepArbitrary = fc.oneof(
  createStep(5, 'toggle_break'),
  createStep(5, 'enter_correct_code', fc.record({ tripIndex })),
  createStep(3, 'enter_wrong_code', fc.record({ tripIndex })),
  createStep(3, 'end_duty'),
  createStep(3, 'start_or_continue_duty'),
  createStep(6, 'deliver_position'),

  createStep(6, 'set_network', fc.record({ networkMode })),
  createStep(4, 'wait_for_requests'),
  createStep(2, 'restart'),
  createStep(1, 'restart_headless'),
  createStep(1, 'restart_before_dequeue'),
  createStep(1, 'revoke_token'),

  createStep(1, 'office_cancels_trip', fc.record({ tripIndex })),
  createStep(1, 'office_reassigns_trip', fc.record({ tripIndex })),
  createStep(1, 'office_starts_trip', fc.record({ tripIndex })),
  createStep(1, 'office_ends_duty'),
);

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
