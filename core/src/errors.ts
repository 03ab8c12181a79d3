/** Every refusal that the API gives, with its HTTP status and the message for outside clients. */
export const REFUSALS = {
  invalid_request: [400, 'The request is not valid.'],
  unauthenticated: [401, 'Sign in first.'],
  forbidden: [403, 'You may not do that.'],
  not_found: [404, 'Not found.'],
  too_large: [413, 'The request is too large.'],
  unsupported_media: [415, 'That kind of content is not accepted.'],
  text_not_allowed: [422, "Messages can't include phones, addresses or links."],
  rate_limited: [429, 'Too many requests. Try again later.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The service is unavailable. Try again shortly.'],
  storage_unavailable: [503, 'Photos cannot be stored right now.'],

  wrong_code: [401, 'That code is not right.'],
  account_suspended: [403, 'This account is suspended.'],
  code_expired: [410, 'That code no longer works. Ask for a new one.'],
  code_cooldown: [429, 'A code was sent a moment ago.'],
  too_many_codes: [429, 'Too many codes were asked for. Try again later.'],
  too_many_guesses: [429, 'Too many wrong codes for this address. Try again later.'],
  mail_unavailable: [503, 'The e-mail could not be sent. Try again shortly.'],

  no_route: [422, 'No walking route was found.'],

  own_tree: [403, 'You cannot confirm your own tree.'],
  duplicate_tree: [409, 'A tree of this species is already marked within 5 m.'],
  already_confirmed: [409, 'You confirmed this tree in the last 7 days.'],
  too_far: [422, 'Get within 50 m.'],
  stale_fix: [422, 'The GPS fix is older than 30 s.'],
  inaccurate_fix: [422, 'The GPS fix must be accurate to 30 m.'],
  unknown_photo: [422, 'The photo must be one that you uploaded.'],

  removed_from_walk: [403, 'The organiser removed you from this walk.'],
  walk_full: [409, 'This walk is full.'],
  walk_closed: [409, 'This walk has ended or was cancelled.'],
  walk_started: [409, 'This walk has already started.'],
  walk_not_live: [409, 'This walk is not live.'],
  walk_under_review: [409, 'This walk is under review.'],
  organiser_cannot_leave: [409, 'The organiser cancels a walk instead of leaving it.'],
  capacity_below_attendees: [409, 'The capacity is below the seats already taken.'],
  thread_closed: [409, 'This conversation is read-only.'],
  starts_in_past: [422, 'A walk must start in the future.'],
  too_long: [422, 'A walk lasts 4 hours at most.'],
  private_tree: [422, 'Trees on private land cannot be stops.'],
  repeated_tree: [422, 'A tree can be a stop only once.'],
  tree_unavailable: [422, 'One of the trees is not on the map.'],
  tree_too_far: [422, 'Every stop must be within 5 km of the meeting point.'],
  out_of_season: [422, "Every stop must be in season in the walk's month."],
  private_meeting_point: [422, 'The meeting point is within 15 m of a tree on private land.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof REFUSALS;

export interface ErrorDetails {
  field?: string;
  triesLeft?: number;
  retryAfterS?: number;
  expiresInS?: number;
  treeId?: string;
}

export interface ErrorReply {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
