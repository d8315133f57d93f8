import type { HomeFacts, VerificationStatus } from '../../domain/caregiver';
import type { ActionInput } from '../../domain/contract';
import { LIMITS } from '../../domain/limits';
import { addDays, listDays, toDay, type Day } from '../../domain/time';
import { readDocument } from '../../functions/src/core/firestore';
import type { LocalServer } from '../server/localServer';
import { uploadIllustration } from './photos';
import { createOperator, createUser, type UserClient, type UserOptions } from './users';

type Services = ActionInput<'caregivers.saveServices'>;

export interface CaregiverOptions extends UserOptions {
  bio?: string;
  verification?: VerificationStatus;
  /** Null makes a walker with no home profile. */
  homeFacts?: Partial<HomeFacts> | null;
  services?: Partial<Services>;
  availableDays?: Day[];
  /** Decides on the verification. By default, one operator per server is created for it. */
  operator?: UserClient;
}

const DEFAULT_AVAILABLE_DAY_COUNT = 90;

export const DEFAULT_SERVICES = {
  rates: {
    boarding: { small: 400_00, medium: 450_00, large: 550_00 },
    daycare: { small: 60_00, medium: 70_00, large: 80_00 },
    walk: { small: 100_00, medium: 110_00, large: 120_00 },
  },
  dogsAtHome: 0,
  maxDogs: 2,
  homeCapacity: 2,
  givesMedication: true,
  walkAreas: ['09014'],
} satisfies Services;

const DEFAULT_HOME_FACTS: HomeFacts = {
  type: 'apartment',
  outdoorSpace: 'balcony',
  hasChildren: false,
  otherPets: '',
  sleepingArea: 'livingRoom',
  maxHoursAlone: 2,
};

const defaultOperators = new WeakMap<LocalServer, Promise<UserClient>>();

export function getDefaultOperator(server: LocalServer): Promise<UserClient> {
  const operator = defaultOperators.get(server) ?? createOperator(server);
  defaultOperators.set(server, operator);
  return operator;
}

/** Approves or rejects the caregiver's pending submission. */
export async function decideVerification(
  server: LocalServer,
  operator: UserClient,
  caregiverId: string,
  decision: 'approved' | 'rejected',
): Promise<void> {
  const verification = await readDocument(server.context.db, 'verifications', caregiverId);
  const submission = { caregiverId, submittedAt: verification?.submittedAt ?? 0 };
  if (decision === 'approved') return operator.call('admin.approveVerification', submission);
  const reason = 'La foto de tu identificación está borrosa.';
  return operator.call('admin.rejectVerification', { ...submission, reason });
}

async function saveIdentity(server: LocalServer, caregiver: UserClient, variant: number) {
  const options = { variant, directory: 'private' } as const;
  await caregiver.call('caregivers.saveIdentity', {
    idPhotoUrl: await uploadIllustration(server, caregiver.id, { kind: 'idCard', ...options }),
    selfieUrl: await uploadIllustration(server, caregiver.id, { kind: 'portrait', ...options }),
  });
}

async function saveHome(
  server: LocalServer,
  caregiver: UserClient,
  facts: HomeFacts,
  variant: number,
) {
  const photoUrls = await Promise.all(
    Array.from({ length: LIMITS.minHomePhotos }, (_, index) =>
      uploadIllustration(server, caregiver.id, {
        kind: 'home',
        variant: variant * LIMITS.minHomePhotos + index,
      }),
    ),
  );
  await caregiver.call('caregivers.saveHome', { facts, photoUrls });
  await caregiver.call('caregivers.signPledge', {});
}

/** Onboards a caregiver. By default: approved, in Narvarte, all services, 90 days available. */
export async function createCaregiver(
  server: LocalServer,
  options: CaregiverOptions = {},
): Promise<UserClient> {
  const { verification = 'approved', variant = 1, homeFacts = {} } = options;
  const caregiver = await createUser(server, {
    name: 'Mariana Ortega',
    phone: '55 8765 4321',
    roles: ['caregiver'],
    ...options,
    variant,
  });

  const bio = options.bio ?? 'Trabajo desde casa y cuido perros desde hace seis años.';
  await caregiver.call('caregivers.saveBio', { bio });
  await saveIdentity(server, caregiver, variant);
  if (homeFacts)
    await saveHome(server, caregiver, { ...DEFAULT_HOME_FACTS, ...homeFacts }, variant);
  await caregiver.call('caregivers.saveServices', { ...DEFAULT_SERVICES, ...options.services });

  const today = toDay(server.context.clock.now());
  const days =
    options.availableDays ?? listDays(today, addDays(today, DEFAULT_AVAILABLE_DAY_COUNT));
  if (days.length > 0) await caregiver.call('caregivers.markDays', { days, available: true });

  if (verification !== 'none') await caregiver.call('caregivers.submitVerification', {});
  if (verification === 'approved' || verification === 'rejected') {
    const operator = options.operator ?? (await getDefaultOperator(server));
    await decideVerification(server, operator, caregiver.id, verification);
  }
  return caregiver;
}
