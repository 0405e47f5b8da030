import type { ErrorCode } from '@smart-mattress/contract';
import { MAX_SCHEDULES_PER_TYPE, MAX_WISHES } from '@smart-mattress/domain';

export const errors = {
  title: 'That didn’t work',
  network: 'We can’t reach the server. Please check your connection and try again.',
  notStored: 'This couldn’t be saved on the phone. Freeing some space may help.',
  invalid_request: 'Something in that entry wasn’t accepted. Please check it and try again.',
  unauthenticated: 'Please sign in again.',
  wrong_credentials: 'That email and password don’t match. Please check them and try again.',
  membership_required: 'An active membership is needed to use the app.',
  not_found: 'We couldn’t find that. It may have been removed.',
  no_mattress: 'No mattress is linked to your account yet.',
  already_linked: 'This mattress is already linked to another account.',
  has_mattress: 'Your account already has a mattress. You can unlink it in Settings.',
  already_registered: 'This mattress is already registered.',
  not_linked: 'This mattress isn’t linked to an account yet.',
  command_in_flight: 'The mattress is still working on your last change. One moment, please.',
  mattress_offline: 'The mattress is offline. Please check its power and Wi-Fi.',
  stale_edit: 'This was changed on another phone. Please look it over and try again.',
  deleted: 'This has already been deleted.',
  too_large: 'That is too much to send at once.',
  wrong_code: 'That serial number and pairing code don’t match. Please check the controller.',
  schedule_limit: `The limit is ${MAX_SCHEDULES_PER_TYPE} alarms and ${MAX_SCHEDULES_PER_TYPE} heater timers. Deleting one makes room for another.`,
  schedule_duplicate: 'Another one is already set for this time on one of these days.',
  heater_overlaps_alarm:
    'The heater would still be running when an alarm rings. Please move one of the two.',
  zone_drops_run:
    'In that time zone, an alarm or warm-up set for today would already be past. Please move or skip it first.',
  not_supported: 'The mattress needs a software update for this.',
  wish_limit: `Up to ${MAX_WISHES} wishes are kept. Deleting one makes room for another.`,
  too_many_attempts: 'There have been too many tries. Please wait a little and try again.',
  internal: 'Something went wrong on our side. Please try again in a moment.',
  unavailable: 'The service is unavailable just now. Please try again in a moment.',
} as const satisfies Record<ErrorCode | 'network' | 'notStored' | 'title', string>;
