/** Every refusal that the API makes: its HTTP status and its English message. */
export const REFUSALS = {
  // Any route
  invalid_input: [400, "Some fields need correcting."],
  invalid_json: [400, "The request’s body is not valid JSON."],
  invalid_cursor: [400, "That cursor is not one that this list gave out."],
  bad_request: [400, "The request could not be understood."],
  signed_out: [401, "Sign in to continue."],
  not_owner: [403, "Only the owner can do that."],
  local_only: [403, "This server is in local mode, and answers only direct, local requests."],
  not_found: [404, "This is no longer available."],
  id_taken: [409, "That id was already used for something different."],
  body_too_large: [413, "The request is too large."],
  rate_limited: [429, "You’re going a little fast. Try again in a moment."],
  internal: [500, "Something went wrong on our side. Try again."],
  unavailable: [503, "The service is briefly unavailable. Try again in a moment."],

  // Sign-in and people
  invalid_credential: [401, "The sign-in could not be verified. Try again."],
  account_hidden: [403, "This account has been suspended by a moderator."],
  handle_taken: [409, "That handle is taken."],
  not_yourself: [400, "You can’t do that to yourself."],

  // Media
  media_not_found: [400, "That photo or video isn’t one of your uploads."],
  media_not_ready: [409, "That photo or video hasn’t finished uploading."],
  media_in_use: [409, "That photo or video is already used somewhere else."],
  media_not_photo: [400, "Only a photo can be used here."],
  photo_too_large: [413, "This photo is too large. The limit is 20 MB."],
  photo_too_many_pixels: [413, "This photo is too large. The limit is 100 megapixels."],
  video_too_large: [413, "This video is too large. The limit is 200 MB."],
  video_too_long: [422, "This video is too long. The limit is 60 seconds."],
  video_no_picture: [422, "This file has sound but no picture."],
  video_codec: [
    415,
    "This video’s picture or sound is in a format that we can’t use. Export it as an H.264 MP4.",
  ],
  media_empty: [422, "This file is empty."],
  media_unsupported: [415, "This file is not a photo or video that we can use."],
  media_damaged: [422, "This file is damaged or incomplete."],
  upload_quota: [429, "You’ve reached today’s upload limit of 300 files or 4 GB."],
  range_outside_file: [416, "That range starts past the end of the file."],

  // Dilemmas and polls
  not_published: [409, "This dilemma hasn’t been published yet."],
  status_step: [409, "A dilemma moves one step forward or back at a time."],
  dilemma_has_open_request: [409, "A paid request on this dilemma is still open."],
  too_many_updates: [409, "A dilemma can have at most 50 updates."],
  poll_closed: [409, "This poll has closed."],
  poll_locked: [409, "A poll can’t be changed once it has votes or has closed."],
  option_not_found: [400, "That option isn’t in this poll."],

  // Comments
  pin_not_on_photo: [400, "A pin must be on one of this dilemma’s photos."],
  parent_not_found: [400, "The comment that you’re answering is no longer available."],
  delivery_permanent: [403, "Delivered feedback can’t be deleted."],

  // Orders and requests
  designer_not_accepting: [409, "This designer isn’t taking requests right now."],
  dilemma_done: [409, "This dilemma is done, so it can’t take new requests."],
  request_already_open: [409, "You already have an open request with this designer here."],
  no_credit: [409, "You have no credit for this price."],
  store_not_offered: [400, "This server doesn’t take payments from that store."],
  store_unavailable: [503, "The store can’t be reached. Your purchase is safe: try again soon."],
  purchase_invalid: [400, "The store doesn’t recognise this purchase."],
  purchase_pending: [409, "This purchase is still waiting for approval."],
  purchase_cancelled: [409, "This purchase was cancelled or refunded."],
  purchase_mismatch: [409, "This purchase was made for a different order or price."],
  purchase_used: [409, "This purchase has already paid for another order."],
  designer_only: [403, "Only the designer can do that."],
  requester_only: [403, "Only the person who asked can do that."],
  request_not_accepted: [409, "Accept this request before you deliver."],
  request_accepted: [409, "The designer has already accepted this request."],
  request_ended: [409, "This request has ended."],
  not_delivered: [409, "Feedback can be rated once it is delivered."],
  already_rated: [409, "You have already rated this feedback."],
  nothing_to_pay: [409, "Nobody with a payout contact is owed anything."],

  // Reputation
  own_comment: [400, "You can’t mark your own comment."],
  credit_too_early: [409, "Advice can be credited once the work is in progress or done."],
  too_many_credits: [409, "You can credit up to 3 pieces of advice on a dilemma."],

  // Moderation
  staff_only: [403, "Only moderators can do that."],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** `fields` maps a dotted path in the input, such as `poll.options.0.label`, to its fault. */
export type RefusalBody = {
  error: { code: RefusalCode; message: string; fields?: Record<string, string> };
};
