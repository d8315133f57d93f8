import { createContextProvider, createFunctions } from './createFunctions';

const getContext = createContextProvider(() => ({
  clock: { now: () => Date.now() },
  mailer: null,
  smsSender: null,
  paymentGateway: null,
  notifier: null,
  mediaAdmin: null,
}));

module.exports = createFunctions(getContext);
