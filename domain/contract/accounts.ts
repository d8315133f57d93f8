import * as z from 'zod';

import { mediaUrlSchema, nameSchema, phoneSchema } from '../fields';
import { PARTIES } from '../party';
import { addressSchema } from '../place';
import type { Instant } from '../time';
import type { DeletionBlocker, SignInChannel } from '../user';
import type { ActionDefinitions } from './action';

export type AccountErrorCode =
  | 'signInEmailInvalid'
  | 'signInPhoneInvalid'
  | 'smsCountryUnsupported'
  | 'emailUnavailable'
  | 'smsUnavailable'
  | 'codeSendFailed'
  | 'codeResendTooSoon'
  | 'codeHourlyLimit'
  | 'codeSendingPaused'
  | 'codeMalformed'
  | 'codeIncorrect'
  | 'codeAttemptsExhausted'
  | 'codeExpired'
  | 'signInLocked'
  | 'deletionBlocked';

/** Which features the server has an adapter for. */
export interface Capabilities {
  email: boolean;
  sms: boolean;
  payments: boolean;
  media: boolean;
  notifications: boolean;
}

/** An e-mail address or phone number, as typed. */
const signInAddressSchema = z.string().max(320);

export const profileSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  photoUrl: mediaUrlSchema.nullable(),
  home: addressSchema,
});

export type ProfileValues = z.infer<typeof profileSchema>;

export const accountActions = {
  'accounts.getCapabilities': {
    access: 'public',
    input: z.object({}),
    output: z.custom<Capabilities>(),
  },
  'accounts.requestCode': {
    access: 'public',
    input: z.object({ address: signInAddressSchema }),
    output: z.custom<{ address: string; channel: SignInChannel; resendAt: Instant }>(),
  },
  'accounts.verifyCode': {
    access: 'public',
    input: z.object({ address: signInAddressSchema, code: z.string().max(200) }),
    output: z.custom<{ userId: string; customToken: string }>(),
  },
  'accounts.createProfile': {
    access: 'account',
    input: profileSchema.extend({ roles: z.array(z.enum(PARTIES)).min(1).max(PARTIES.length) }),
    output: z.void(),
  },
  'accounts.updateProfile': { access: 'user', input: profileSchema, output: z.void() },
  'accounts.addRole': {
    access: 'user',
    input: z.object({ role: z.enum(PARTIES) }),
    output: z.void(),
  },
  'accounts.listDeletionBlockers': {
    access: 'account',
    input: z.object({}),
    output: z.custom<DeletionBlocker[]>(),
  },
  'accounts.deleteAccount': { access: 'account', input: z.object({}), output: z.void() },
} as const satisfies ActionDefinitions;
