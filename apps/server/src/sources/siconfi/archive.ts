import * as z from 'zod';
import { SourceFailure } from '../failure';
import { type Delivery, deliverySchema, lastMonthOf, nameOfDelivery } from './deliveries';

/** The list of deliveries can move before the figures do, so a fresh one is read again. */
const SETTLES_AFTER_MS = 48 * 3_600_000;

const memoSchema = z.array(
  z.object({ delivery: deliverySchema, part: z.string(), digest: z.unknown() }),
);
type Memo = z.infer<typeof memoSchema>;

/** Keeps a digest of each report between runs, so that only what was sent again is read again. */
export class Archive {
  /** What to hand back on the next run. */
  readonly memo: Memo = [];
  private readonly held: Memo;

  constructor(
    private readonly listed: Delivery[],
    lastMemo: unknown,
    private readonly now: Date,
  ) {
    this.held = memoSchema.safeParse(lastMemo).data ?? [];
  }

  /** Oldest first. One that has left the Treasury's list is still asked for before it is dropped. */
  deliveriesOf(report: Delivery['report']): Delivery[] {
    const remembered = this.held.map(({ delivery }) => ({ ...delivery, sentAt: null }));
    const byName = new Map([...remembered, ...this.listed].map(d => [nameOfDelivery(d), d]));
    return [...byName.values()]
      .filter(delivery => delivery.report === report)
      .sort((a, b) => lastMonthOf(a) - lastMonthOf(b));
  }

  /** `read` resolves to null when the service has nothing, which is asked again on the next run. */
  async digest<T>(
    delivery: Delivery,
    part: string,
    schema: z.ZodType<T>,
    read: () => Promise<T | null>,
  ): Promise<T | null> {
    const name = nameOfDelivery(delivery);
    const { sentAt } = delivery;
    const held = this.held.find(
      each => each.part === part && nameOfDelivery(each.delivery) === name,
    );
    const unmoved = sentAt !== null && held?.delivery.sentAt === sentAt;
    const digest = (unmoved ? schema.safeParse(held.digest).data : undefined) ?? (await read());
    if (digest !== null) {
      const settled = sentAt !== null && this.now.getTime() - sentAt > SETTLES_AFTER_MS;
      this.memo.push({ delivery: { ...delivery, sentAt: settled ? sentAt : null }, part, digest });
    } else if (held && this.listed.includes(delivery)) {
      throw new SourceFailure('inconsistent', `Siconfi's ${name} (${part}) is suddenly empty`);
    }
    return digest;
  }
}
