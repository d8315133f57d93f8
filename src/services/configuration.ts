import type { FirebaseOptions } from 'firebase/app';

import type { CrashReporter } from '../ports/crashReporter';
import type { MediaStore } from '../ports/mediaStore';
import type { Notifier } from '../ports/notifier';
import type { WalletSheet } from '../ports/walletSheet';

/** What an entry point hands in. Where a value is null, its feature says it is unavailable. */
export interface AppConfiguration {
  firebase: FirebaseOptions | null;
  /** The WhatsApp support number, with its country code. */
  supportPhone: string | null;
  privacyUrl: string | null;
  termsUrl: string | null;
  mediaStore: MediaStore | null;
  notifier: Notifier | null;
  crashReporter: CrashReporter | null;
  walletSheet: WalletSheet | null;
}

// Module state, because the background location task runs with no React tree.
let configuration: AppConfiguration | undefined;

export function setConfiguration(value: AppConfiguration): void {
  configuration = value;
}

export function getConfiguration(): AppConfiguration {
  if (!configuration) throw new Error('getConfiguration was called before setConfiguration');
  return configuration;
}
