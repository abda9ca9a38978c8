import type { Refusal } from '../api/refusal';

/** Every refusal code, with its HTTP status. */
export const REFUSAL_STATUS = {
  // Any call
  malformed_request: 400,
  not_signed_in: 401,
  wrong_role: 403,
  not_found: 404,
  too_large: 413,
  invalid_input: 422,
  department_required: 422,
  server_error: 500,
  database_unavailable: 503,

  // Accounts
  wrong_credentials: 401,
  wrong_code: 401,
  code_expired: 401,
  sign_in_expired: 401,
  unknown_key: 401,
  not_invited: 403,
  not_from_website: 403,
  link_expired: 422,
  too_many_tries: 429,
  code_not_sent: 503,

  // Roster and set-up
  already_joined: 409,
  no_address: 422,
  last_admin: 422,
  still_in_use: 422,
  list_full: 422,
  unreadable_file: 422,
  file_has_problems: 422,
  roster_changed: 409,

  // Eligibility
  shift_ended: 422,
  member_inactive: 422,
  spot_filled: 409,
  missing_qualification: 422,
  certification_missing: 422,
  certification_expired: 422,
  already_on_shift: 422,
  overlapping_shift: 422,
  too_many_hours: 422,
  too_little_rest: 422,

  // Spots
  schedule_changed: 409,
  not_your_spot: 422,
  too_late_to_withdraw: 422,
  marked_out: 422,
  parts_not_allowed: 422,
  part_outside_spot: 422,
  part_too_short: 422,

  // The schedule
  already_worked: 422,

  // Trades
  already_in_trade: 409,
  trade_changed: 409,
  too_late_to_trade: 422,
  own_offer: 422,
  not_your_offer: 422,
  offered_to_another: 422,
  own_trade: 422,

  // Help requests
  help_not_needed: 422,
  no_recipients: 422,
  help_too_soon: 429,

  // On duty
  clock_in_not_open: 422,
  not_clocked_in: 422,
  report_too_late: 422,
  report_exists: 409,

  // Reports
  download_under_way: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A refusal as the server makes it. Clients read `Refusal`, since a newer server may know more codes. */
export type Reason = Refusal & { code: RefusalCode };
