import { createCallableClient } from '../callableClient';
import { LOOPBACK_HOST } from '../environment';
import { getTestStack } from './stack';

/** The callable client of the test stack. */
export const { functionsUrl, buildEmulatorIdToken, callOverHttp, createActionCaller } =
  createCallableClient(LOOPBACK_HOST, getTestStack().ports.app);
