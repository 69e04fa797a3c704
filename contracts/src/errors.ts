import { z } from 'zod';

/** The default user-facing message of each error code. A response may carry a more specific one. */
export const ERROR_MESSAGES = {
  invalid_request: 'Something in the request is not valid.',
  payload_too_large: 'That is too large to send.',
  not_found: 'This is no longer available.',
  unauthorized: 'Please sign in again.',
  forbidden: 'This account cannot do that.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  service_unavailable: 'The server is not available. Try again in a moment.',
  internal_error: 'Something went wrong on the server. Try again.',

  invalid_credentials: 'Invalid credentials',
  account_inactive: 'Account inactive, contact office',

  vehicle_unknown: 'This QR code is not from a salon vehicle.',
  vehicle_not_assigned: 'This vehicle is not assigned to you.',
  vehicle_in_use: 'Another driver is on duty with this vehicle.',
  odometer_below_last: 'The reading is below the last one for this vehicle.',
  odometer_below_start: 'The reading is below the one you started with.',
  odometer_above_limit: 'The reading is more than 1,500 km above the one you started with.',
  face_check_required: 'Take a new selfie to start duty.',
  face_check_locked: 'Contact office',
  already_on_duty: 'You are already on duty.',
  still_on_duty: 'End duty before you sign out.',
  not_on_duty: 'Start duty first.',
  on_break: 'Resume from your break first.',
  not_on_break: 'You are already back online.',
  session_ended: 'This duty had already ended.',

  trip_in_progress: 'Finish your current trip first.',
  trip_cancelled: 'The office cancelled this trip.',
  trip_completed: 'This trip is already completed.',
  trip_already_started: 'This trip has already started.',
  trip_not_started: 'This trip has not started yet.',
  trip_locked: 'Call office',
  wrong_code: 'Wrong code.',

  invalid_image: 'That file is not a photo.',
  image_too_large: 'The photo is too large. The limit is 15 MB and 50 megapixels.',
  invalid_audio: 'That recording cannot be played.',
  media_not_found: 'The upload is no longer on the server. Send it again.',
  clip_too_short: 'Too short. Hold the button while you speak.',
  clip_too_long: 'A clip can last at most 60 seconds.',

  photo_required: 'Add a photo of the bill.',
  amount_required: 'Enter the amount.',
  amount_not_numeric: 'Use digits only, like 120.50.',
  amount_ambiguous: 'The comma could mean thousands or decimals. Type it like 1250 or 1.25.',
  amount_too_precise: 'Use at most two decimal places.',
  amount_not_positive: 'The amount must be more than 0.',
  amount_above_limit: 'The amount can be at most 5,000.',
  bill_date_in_future: 'The bill date cannot be in the future.',
  bill_date_too_old: 'The bill date cannot be more than 30 days ago.',
  expense_reviewed: 'The office has already decided on this bill, so it cannot be changed.',

  conflict: 'This has changed in the meantime. Check it and try again.',
  expense_edited: 'The driver has just edited this bill. Check the new figures, then decide again.',
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

// `code` is any string, so that an installed app can read the errors of a newer server.
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The request field that caused the error. */
  field: z.string().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
