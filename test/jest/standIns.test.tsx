import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { consoleCrashReporter } from '../../dev/client/consoleCrashReporter';
import { deviceMediaStore } from '../../dev/client/deviceMediaStore';
import { devWalletSheet, DevWalletSheetHost } from '../../dev/client/devWalletSheet';
import { testCrashReporterContract, testWalletSheetContract } from '../contracts/appPortContracts';
import { MEDIA_STORE_CONTRACT } from '../contracts/mediaStoreContract';
import { renderInApp } from './render';

describe('the device MediaStore', () => {
  const subject = {
    store: deviceMediaStore,
    userId: 'user',
    createFile(text) {
      const file = new File(Paths.cache, `${text}.jpg`);
      file.write(text);
      return { uri: file.uri, sizeBytes: file.size };
    },
    readUrl: (url) => new File(deviceMediaStore.getDownloadUri(url)).text(),
  };

  test.each(Object.entries(MEDIA_STORE_CONTRACT))('%s', (_title, runCheck) =>
    runCheck(expect, subject),
  );
});

describe('the dev WalletSheet', () => {
  testWalletSheetContract(async () => {
    await renderInApp(<DevWalletSheetHost />);
    return {
      presentSheet(request) {
        let token;
        act(() => void (token = devWalletSheet.present(request)));
        return token;
      },
      approve: () => fireEvent.press(screen.getByLabelText('Aprobar pago')),
      dismiss: () => fireEvent.press(screen.getByLabelText('Cerrar')),
    };
  });
});

describe('the console CrashReporter', () => {
  afterEach(() => console.error.mockRestore());

  testCrashReporterContract(() => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    return { crashReporter: consoleCrashReporter, countReports: () => logError.mock.calls.length };
  });
});
