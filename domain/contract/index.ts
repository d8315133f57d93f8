import type * as z from 'zod';

import type { Instant } from '../time';
import { accountActions } from './accounts';
import { adminBookingActions } from './adminBookings';
import { adminCaregiverActions } from './adminCaregivers';
import { bookingActions } from './bookings';
import { caregiverActions } from './caregivers';
import { chatActions } from './chat';
import { placeActions } from './places';
import { searchActions } from './search';
import { trackingActions } from './tracking';

/** The contract of every callable action. The app imports only its types. */
export const ACTIONS = {
  ...accountActions,
  ...placeActions,
  ...caregiverActions,
  ...searchActions,
  ...bookingActions,
  ...chatActions,
  ...trackingActions,
  ...adminCaregiverActions,
  ...adminBookingActions,
};

type Actions = typeof ACTIONS;

export type ActionName = keyof Actions;
export type ActionAccess<Name extends ActionName> = Actions[Name]['access'];
/** What a caller sends. */
export type ActionInput<Name extends ActionName> = z.input<Actions[Name]['input']>;
/** What the handler receives. */
export type ParsedInput<Name extends ActionName> = z.output<Actions[Name]['input']>;
export type ActionOutput<Name extends ActionName> = z.output<Actions[Name]['output']>;

export interface ActionRequest<Name extends ActionName> {
  action: Name;
  input: ActionInput<Name>;
}

export interface ActionResponse<Name extends ActionName> {
  output: ActionOutput<Name>;
  serverTime: Instant;
}

export type CallAction = <Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
) => Promise<ActionOutput<Name>>;
