import * as z from 'zod';

/** Every error code with its HTTP status. The app has a translation for each. */
export const errorStatus = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  admin_only: 403,
  not_found: 404,
  too_large: 413,
  limit_reached: 409,
  name_taken: 409,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,

  local_sign_in_refused: 403,
  sign_in_refused: 403,
  provider_failed: 502,
  identity_taken: 409,
  link_expired: 410,
  invite_needed: 403,
  invite_expired: 410,
  last_admin: 409,
  not_a_picture: 400,
  too_many_invites: 429,
  mail_failed: 502,

  channel_archived: 409,
  channel_fixed: 409,
  cannot_post: 403,
  call_full: 409,

  assignee_no_access: 409,
  task_taken: 409,
  cannot_claim: 403,
  done_needs_person: 403,

  file_changed: 409,
  file_name_taken: 409,
  not_editable: 409,
  text_too_long: 413,

  wrong_code: 404,
  computer_unconfirmed: 409,
  computer_unavailable: 409,
  computer_refused: 409,
  approval_denied: 403,
  approval_expired: 410,

  bundle_unreadable: 400,
  bundle_unsafe_path: 400,
  bundle_link: 400,
  bundle_duplicate_path: 400,
  bundle_too_large: 413,
  bundle_too_many_files: 413,
  bundle_without_skill: 400,
  skill_without_header: 400,
  skill_bad_header: 400,
  skill_without_description: 400,
  skill_too_long: 413,
  skill_changed: 409,
  skill_in_use: 409,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const ErrorEnvelope = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorEnvelope = z.infer<typeof ErrorEnvelope>;
