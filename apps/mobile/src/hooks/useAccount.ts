import type { ReplyOf } from '@monitor-fiscal/domain';
import type { previewLink } from '@monitor-fiscal/domain/accounts';
import { useCallback, useEffect, useState } from 'react';
import { describeFailure } from '../api/failure';
import { shareFile } from '../device/share';
import { accountRepository } from '../repositories/account';
import { forgetSession } from '../session/lifecycle';
import { openAccountLink } from '../session/links';
import { showToast } from '../stores/toast';
import { useAttempt } from './useAttempt';

/** Whom an invite or a reset is for. It holds a secret, so it stays out of the cache. */
export function useLinkPreview(token: string) {
  const [outcome, setOutcome] = useState<{
    preview?: ReplyOf<typeof previewLink>;
    error?: unknown;
  }>({});
  const load = useCallback(() => {
    setOutcome({});
    accountRepository.preview(token).then(
      preview => setOutcome({ preview }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [token]);
  useEffect(load, [load]);
  return { ...outcome, retry: load };
}

/** For an invite or a reset alike: the server says which the code is. */
export function usePastedCode() {
  const attempt = useAttempt();
  const follow = (token: string) =>
    attempt.run(async () => {
      const { purpose } = await accountRepository.preview(token);
      openAccountLink({ token, purpose });
    });
  return { attempt, follow };
}

export function useResetRequest() {
  const attempt = useAttempt();
  const [sentTo, setSentTo] = useState<string>();
  const send = (email: string) =>
    attempt.run(() => accountRepository.askForReset(email).then(() => setSentTo(email)));
  return { attempt, sentTo, send, startOver: () => setSentTo(undefined) };
}

export function useOwnDataExport() {
  const { busy, run } = useAttempt();
  const start = () =>
    run(() =>
      accountRepository
        .exportData()
        .then(shareFile)
        .catch((error: unknown) => showToast(describeFailure(error))),
    );
  return { busy, start };
}

/** Both ask for the password, and reject with the server's refusal for the form to show. */
export const useAccountChanges = () => ({
  changePassword: accountRepository.changePassword,
  erase: (password: string) =>
    accountRepository.erase(password).then(() => forgetSession('account_deleted', 'erase')),
});
