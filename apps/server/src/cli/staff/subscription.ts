import type { Day } from '@monitor-fiscal/domain';
import { Command, Option } from 'commander';
import { asStaff } from '../../features/members/staff';
import { changeTerms } from '../../features/subscriptions/terms';
import { withServices } from '../withServices';
import { dayOption, jsonFlag, organizationFlag } from './options';
import { report } from './output';

interface SetOptions {
  org: string;
  ends?: Day;
  suspend?: boolean;
  resume?: boolean;
  json?: boolean;
}

const set = new Command('set')
  .description("Renew, suspend or resume. It takes effect on each member's next request")
  .addOption(organizationFlag())
  .option('--ends <date>', 'the last day paid for; any date, past ones too', dayOption)
  .addOption(new Option('--suspend', 'stop access now, with no grace').conflicts('resume'))
  .option('--resume', 'lift a suspension')
  .addOption(jsonFlag())
  .action(async (options: SetOptions) => {
    const { org, ends, suspend, resume } = options;
    if (!ends && !suspend && !resume) {
      throw new Error('Nothing to set: give --ends, --suspend or --resume');
    }
    const wanted = { subscriptionEnds: ends, suspended: resume ? false : suspend };
    await withServices(async services => {
      const { timeZone, ...after } = await asStaff(services, org, change =>
        changeTerms(change, wanted),
      );
      report(options, after, [
        `${after.name} is ${after.subscriptionStatus === 'grace' ? 'in grace' : after.subscriptionStatus}; its end date is ${after.subscriptionEnds}.`,
        ...(after.suspended ? ['It stays suspended until you pass --resume.'] : []),
      ]);
    });
  });

export const subscriptionCommand = new Command('subscription')
  .description("An organization's access")
  .addCommand(set);
