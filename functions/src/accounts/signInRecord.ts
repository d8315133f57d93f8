import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { AppError, type ErrorCode } from '../../../domain/errors';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_LIMITS } from '../../../domain/signInCode';
import { DAY_MS, HOUR_MS, type Instant } from '../../../domain/time';

interface StoredCode {
  salt: string;
  hash: string;
  expiresAt: Instant;
  remainingAttempts: number;
}

/** The current code and the rate-limit history of one address. No client can read it. */
export interface SignInRecord {
  code: StoredCode | null;
  sendTimes: Instant[];
  failureTimes: Instant[];
  /** When no limit depends on this record any longer. */
  deleteAt: Instant;
}

export function getSignInRecords(db: Firestore) {
  return db.collection('signInCodes') as CollectionReference<SignInRecord, SignInRecord>;
}

/** The id is a hash, so that an address that never signs in is not stored in plain text. */
export function getSignInRecordRef(db: Firestore, address: string) {
  return getSignInRecords(db).doc(createHash('sha256').update(address).digest('hex'));
}

/** Returns `record` without the history that is outside the limits' windows at `now`. */
export function pruneSignInRecord(record: SignInRecord | undefined, now: Instant): SignInRecord {
  return {
    code: record?.code && now < record.code.expiresAt ? record.code : null,
    sendTimes: record?.sendTimes.filter((time) => time > now - HOUR_MS) ?? [],
    failureTimes: record?.failureTimes.filter((time) => time > now - DAY_MS) ?? [],
    deleteAt: now + DAY_MS,
  };
}

interface RateLimit {
  maxCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

function assertBelowLimit(times: Instant[], now: Instant, limit: RateLimit): void {
  const recentTimes = times.filter((time) => time > now - limit.windowMs);
  if (recentTimes.length < limit.maxCount) return;
  throw new AppError(limit.errorCode, {
    retryDelayMs: Math.min(...recentTimes) + limit.windowMs - now,
  });
}

export function assertNotLocked(record: SignInRecord, now: Instant): void {
  assertBelowLimit(record.failureTimes, now, {
    maxCount: SIGN_IN_LIMITS.failedAttemptsPerDay,
    windowMs: DAY_MS,
    errorCode: 'signInLocked',
  });
}

export function assertCanSendCode(record: SignInRecord, now: Instant): void {
  assertNotLocked(record, now);
  assertBelowLimit(record.sendTimes, now, {
    maxCount: SIGN_IN_LIMITS.codesPerHour,
    windowMs: HOUR_MS,
    errorCode: 'codeHourlyLimit',
  });
  assertBelowLimit(record.sendTimes, now, {
    maxCount: 1,
    windowMs: SIGN_IN_LIMITS.resendDelayMs,
    errorCode: 'codeResendTooSoon',
  });
}

function hashCode(code: string, salt: string): Buffer {
  return createHmac('sha256', salt).update(code).digest();
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function buildStoredCode(code: string, now: Instant): StoredCode {
  const salt = randomBytes(16).toString('hex');
  return {
    salt,
    hash: hashCode(code, salt).toString('hex'),
    expiresAt: now + SIGN_IN_LIMITS.codeLifetimeMs,
    remainingAttempts: SIGN_IN_LIMITS.attemptsPerCode,
  };
}

export function isMatchingCode(code: string, storedCode: StoredCode): boolean {
  return timingSafeEqual(hashCode(code, storedCode.salt), Buffer.from(storedCode.hash, 'hex'));
}
