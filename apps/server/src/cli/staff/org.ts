import { type Day, STATES, typedText } from '@monitor-fiscal/domain';
import { Command } from 'commander';
import * as z from 'zod';
import {
  createOrganization,
  handOver,
  listOrganizations,
  readAuditTrail,
} from '../../features/members/staff';
import { ensureMunicipality } from '../../ingestion/registry';
import { cnpjOption, municipalityOption, parsedBy } from '../options';
import { withServices } from '../withServices';
import { dayOption, emailOption, jsonFlag, organizationFlag } from './options';
import { inviteLines, report, tableLines } from './output';

const nameOption = parsedBy(typedText(1, 200).transform(name => name.replace(/\s+/g, ' ')));
const stateOption = parsedBy(
  z.string().toUpperCase().pipe(z.enum(STATES, 'Expected a state, such as GO')),
);

interface CreateOptions {
  name: string;
  municipality: string;
  admin: string;
  ends: Day;
  townName?: string;
  state?: string;
  cnpj?: string;
  json?: boolean;
}

function townDetails({ townName: name, state, cnpj }: CreateOptions) {
  if (name && state && cnpj) {
    return { name, state, cnpj };
  }
  if (name || state || cnpj) {
    throw new Error('--town-name, --state and --cnpj go together');
  }
  return undefined;
}

const create = new Command('create')
  .description('Create an organization and invite its first admin')
  .requiredOption('--name <name>', 'such as "Prefeitura de Goiânia"', nameOption)
  .requiredOption('--municipality <ibge>', "the town's 7-digit IBGE code", municipalityOption)
  .requiredOption('--admin <email>', 'who gets the invite', emailOption)
  .requiredOption('--ends <date>', 'the last day paid for', dayOption)
  .option('--town-name <name>', 'used only if the registry is unreachable', nameOption)
  .option('--state <uf>', 'likewise', stateOption)
  .option('--cnpj <number>', "likewise: the city hall's", cnpjOption)
  .addOption(jsonFlag())
  .action((options: CreateOptions) =>
    withServices(async services => {
      const { name, admin, ends: subscriptionEnds } = options;
      const town = await ensureMunicipality(services, options.municipality, townDetails(options));
      const details = { name, municipalityId: town.id, subscriptionEnds };
      const invitation = await createOrganization(services, { ...details, admin });
      const { orgId: id, inviteToken, inviteUrl } = invitation;
      report(options, { id, ...details, inviteToken, inviteUrl }, [
        `Created ${name} for ${town.name}/${town.state}, through ${subscriptionEnds}.`,
        `Its id is ${id}.`,
        ...inviteLines(invitation),
      ]);
    }),
  );

const list = new Command('list')
  .description('List organizations, the earliest end date first')
  .addOption(jsonFlag())
  .action((options: { json?: boolean }) =>
    withServices(async services => {
      const organizations = await listOrganizations(services);
      const rows = organizations.map(org => [
        org.id,
        org.name,
        `${org.municipalityId} ${org.municipalityName}/${org.state}`,
        org.suspended ? 'suspended' : org.subscriptionStatus,
        org.subscriptionEnds,
        String(org.members),
        org.admins.join(', ') || 'none yet',
      ]);
      const heading = ['ID', 'NAME', 'MUNICIPALITY', 'STATUS', 'ENDS', 'MEMBERS', 'ADMINS'];
      report(
        options,
        organizations,
        rows.length
          ? tableLines([heading, ...rows])
          : ['No organization yet. Make one with "org create".'],
      );
    }),
  );

const handOverCommand = new Command('hand-over')
  .description('Make someone the only admin; the previous admins become members')
  .addOption(organizationFlag())
  .requiredOption('--admin <email>', 'a member, or an address to invite', emailOption)
  .option('--remove-previous', 'remove the previous admins instead', false)
  .addOption(jsonFlag())
  .action((options: { org: string; admin: string; removePrevious: boolean; json?: boolean }) =>
    withServices(async services => {
      const { org: orgId, admin, removePrevious } = options;
      const invitation = await handOver(services, { orgId, admin, removePrevious });
      const { inviteToken = null, inviteUrl = null } = invitation ?? {};
      report(
        options,
        { admin, inviteToken, inviteUrl },
        invitation ? inviteLines(invitation) : [`${admin} is now the only admin.`],
      );
    }),
  );

const auditCommand = new Command('audit')
  .description("Show every change to an organization's subscription and members")
  .addOption(organizationFlag())
  .addOption(jsonFlag())
  .action((options: { org: string; json?: boolean }) =>
    withServices(async services => {
      const entries = await readAuditTrail(services, options.org);
      const rows = entries.map(({ at, by, action, member, detail }) => [
        at,
        by,
        action,
        member ?? '',
        detail,
      ]);
      report(options, entries, tableLines([['WHEN', 'BY', 'ACTION', 'MEMBER', 'DETAIL'], ...rows]));
    }),
  );

export const orgCommand = new Command('org')
  .description('Subscribing organizations')
  .addCommand(create)
  .addCommand(list)
  .addCommand(handOverCommand)
  .addCommand(auditCommand);
