import { LINK_HOURS } from '@monitor-fiscal/domain/accounts';
import { Command } from 'commander';
import { freeAddress, issueResetLink } from '../../features/members/staff';
import { withServices } from '../withServices';
import { emailOption, jsonFlag } from './options';
import { report } from './output';

interface MemberOptions {
  email: string;
  json?: boolean;
}

const forOneMember = (name: string, description: string) =>
  new Command(name)
    .description(description)
    .requiredOption('--email <email>', "the member's address", emailOption)
    .addOption(jsonFlag());

const resetLink = forOneMember('reset-link', 'Print a link that sets a new password').action(
  (options: MemberOptions) =>
    withServices(async services => {
      const { token, url, expiresAt } = await issueResetLink(services, options.email);
      report(options, { resetToken: token, resetUrl: url, expiresAt }, [
        `Whoever opens this link gets the account. It works once, for ${LINK_HOURS.reset} hours:`,
        url,
      ]);
    }),
);

const free = forOneMember(
  'free',
  'Remove the member who holds an address, so it can join another organization',
).action((options: MemberOptions) =>
  withServices(async services => {
    const { organization, hasAdmin } = await freeAddress(services, options.email);
    report(options, { removedFrom: organization.id, hasAdmin }, [
      `Removed ${options.email} from ${organization.name} (${organization.id}).`,
      ...(hasAdmin
        ? []
        : ['That organization now has no admin. Appoint one with "org hand-over".']),
    ]);
  }),
);

export const memberCommand = new Command('member')
  .description("One person's account")
  .addCommand(resetLink)
  .addCommand(free);
