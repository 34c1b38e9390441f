import type { Instant } from '@monitor-fiscal/domain';
import type { LinkPurpose } from '@monitor-fiscal/domain/accounts';
import type { Generated } from 'kysely';

export type AuditAction =
  | 'organization_created'
  | 'end_date_changed'
  | 'suspended'
  | 'resumed'
  | 'invited'
  | 'invite_resent'
  | 'invite_revoked'
  | 'invite_accepted'
  | 'role_changed'
  | 'removed'
  | 'account_deleted'
  | 'reset_link_issued'
  | 'password_changed';

export interface AccountsTables {
  passwords: { memberId: string; hash: string };
  accountLinks: {
    memberId: string;
    purpose: LinkPurpose;
    tokenHash: string;
    expiresAt: Instant;
    issuedBy: string | null;
  };
  attemptCounts: { key: string; count: number; resetsAt: Instant };
  signInPlaces: { memberId: string; place: string; lastUsedAt: Instant };
  auditEntries: {
    id: Generated<number>;
    orgId: string;
    at: Instant;
    action: AuditAction;
    actorId: string | null;
    memberId: string | null;
    detail: string;
  };
  mailOutbox: {
    id: string;
    dedupeKey: string | null;
    state: Generated<'queued' | 'sent' | 'failed'>;
    recipient: string;
    subject: string;
    body: string;
    queuedAt: Instant;
    dueAt: Instant;
    attempts: Generated<number>;
    lastError: string | null;
  };
}
