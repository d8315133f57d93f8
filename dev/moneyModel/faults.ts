import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../../functions/src/core/context';
import type { ChargeRequest, PaymentGateway } from '../../functions/src/ports/paymentGateway';
import type { GatewayFault } from './steps';

export class SimulatedCrash extends Error {}

export function createFaultyGateway(
  gateway: PaymentGateway,
  fault: GatewayFault,
  delayedCharges: ChargeRequest[],
): PaymentGateway {
  const error = new Error(`Simulated gateway fault=${fault}`);
  return {
    async charge(request) {
      if (fault !== 'delayedCharge') return gateway.charge(request);
      delayedCharges.push(request);
      throw error;
    },
    async findCharge(idempotencyKey) {
      if (fault === 'timeout') throw error;
      return gateway.findCharge(idempotencyKey);
    },
    async refund(request) {
      if (fault === 'timeout') throw error;
      const result = await gateway.refund(request);
      if (fault === 'lostRefundReply') throw error;
      return result;
    },
  };
}

/**
 * Returns the context of a process that crashes after `operationLimit` transactions and gateway
 * calls. Every later operation rejects without effect, so no `catch` block can repair anything.
 */
export function createCrashingContext(
  context: ServerContext,
  gateway: PaymentGateway,
  operationLimit: number,
): ServerContext {
  let operationCount = 0;

  function limitOperation<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      operationCount += 1;
      if (operationCount > operationLimit) {
        throw new SimulatedCrash(`Simulated crash after operationLimit=${operationLimit}`);
      }
      return operation(...args);
    };
  }

  const db: Firestore = Object.create(context.db, {
    runTransaction: { value: limitOperation(context.db.runTransaction.bind(context.db)) },
  });
  const paymentGateway = {
    charge: limitOperation(gateway.charge),
    findCharge: limitOperation(gateway.findCharge),
    refund: limitOperation(gateway.refund),
  };
  return { ...context, db, paymentGateway };
}
