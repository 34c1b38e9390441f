import {
  acceptInvite,
  type AccountLink,
  changePassword,
  deleteAccount,
  exportOwnData,
  forgotPassword,
  getMe,
  previewLink,
  resetPassword,
  signIn,
  signOut,
  updateProfile,
} from '@monitor-fiscal/domain/accounts';
import { callApi, downloadFile } from '../api/client';

export const accountRepository = {
  me: () => callApi(getMe),
  signIn: (body: { email: string; password: string }) => callApi(signIn, { body }),
  signOut: () => callApi(signOut),
  preview: (token: string) => callApi(previewLink, { body: { token } }),
  redeem: ({ purpose, token }: AccountLink, password: string) =>
    callApi(purpose === 'invite' ? acceptInvite : resetPassword, { body: { token, password } }),
  askForReset: (email: string) => callApi(forgotPassword, { body: { email } }),
  changePassword: (body: { currentPassword: string; password: string }) =>
    callApi(changePassword, { body }),
  recordLock: (biometricLock: boolean) => callApi(updateProfile, { body: { biometricLock } }),
  exportData: () => downloadFile(exportOwnData),
  erase: (password: string) => callApi(deleteAccount, { body: { password } }),
};
