import type { Bilingual, Day, Instant } from '@monitor-fiscal/domain';
import type {
  AlertFact,
  AlertRule,
  Note,
  PushToken,
  SupportMessage,
  TargetRef,
  WatchItem,
} from '@monitor-fiscal/domain/tracking';
import type { Generated } from 'kysely';
import type { Json } from './core';

export type RuleRow = Omit<AlertRule, 'target'> & { municipalityId: string };

export interface TrackingTables {
  watchItems: Omit<WatchItem, 'target'>;
  notes: Omit<Note, 'authorEmail'>;
  alertRules: RuleRow;
  alertSightings: { memberId: string; ruleId: string; subject: string; value: string };
  alertEvents: TargetRef & {
    id: string;
    memberId: string;
    ruleId: string;
    /** What the rule fires once a day for: a record's id, or a program's. */
    subject: string;
    day: Day;
    firedAt: Instant;
    name: Json<Bilingual>;
    fact: Json<AlertFact>;
    read: Generated<boolean>;
  };
  supportMessages: Omit<SupportMessage, 'state'>;
  pushTokens: PushToken & { sessionId: string; memberId: string };
  pushOutbox: {
    id: string;
    memberId: string;
    runId: string;
    createdAt: Instant;
    dueAt: Instant | null;
    attempts: Generated<number>;
  };
}
