import type { accountActions } from '../../../domain/contract/accounts';
import type { Handler, Handlers } from '../core/handlers';
import { deleteAccount, listDeletionBlockers } from './deletion';
import { addRole, createProfile, updateProfile } from './profile';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

const getCapabilities: Handler<'accounts.getCapabilities'> = async (context) => ({
  email: context.mailer !== null,
  sms: context.smsSender !== null,
  payments: context.paymentGateway !== null,
  media: context.mediaAdmin !== null,
  notifications: context.notifier !== null,
});

export const accountHandlers: Handlers<typeof accountActions> = {
  'accounts.getCapabilities': getCapabilities,
  'accounts.requestCode': requestCode,
  'accounts.verifyCode': verifyCode,
  'accounts.createProfile': createProfile,
  'accounts.updateProfile': updateProfile,
  'accounts.addRole': addRole,
  'accounts.listDeletionBlockers': listDeletionBlockers,
  'accounts.deleteAccount': deleteAccount,
};
