import type { Transaction } from 'firebase-admin/firestore';

import type { Caregiver } from '../../../domain/caregiver';
import type { ServerContext } from '../core/context';

/** Writes the caregiver's card, or removes it if they cannot be booked. Reads nothing. */
export function writeSearchCard(
  _context: ServerContext,
  _transaction: Transaction,
  _caregiver: Caregiver,
): void {}

export function removeSearchCard(
  _context: ServerContext,
  _transaction: Transaction,
  _caregiverId: string,
): void {}
