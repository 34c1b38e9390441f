import { formatBrl } from '@monitor-fiscal/domain';
import { PAYEE_CLASSES, type PayeeClass } from '@monitor-fiscal/domain/payments';
import { Command, Option } from 'commander';
import { listPayees, setPayeeClass } from '../ingestion/transfers/payees';
import { cnpjOption, municipalityOption } from './options';
import { withServices } from './withServices';

const INFERRED = 'inferred';

const MEANINGS: Record<PayeeClass, string> = {
  municipal: "counts in the town's totals",
  school: 'is shown apart, as money paid straight to schools',
  other: 'is not shown',
};

const townOption = () =>
  new Option('--municipality <ibge>', "the town's 7-digit IBGE code")
    .argParser(municipalityOption)
    .makeOptionMandatory();

const listCommand = new Command('list')
  .description('List whom the FNDE pays in a town, with the class of each')
  .addOption(townOption())
  .option('--json', 'print JSON')
  .action(({ municipality, json }: { municipality: string; json?: boolean }) =>
    withServices(async ({ database }) => {
      const payees = await database.asJobs(db => listPayees(db, municipality));
      if (json) {
        console.log(JSON.stringify(payees));
        return;
      }
      if (payees.length === 0) {
        console.log(`No payee is held. Run: ingest --source fnde --municipality ${municipality}`);
      }
      for (const { cnpj, name, payeeClass, staffClass, paidCents } of payees) {
        const label = staffClass ? `${payeeClass} (staff)` : payeeClass;
        console.log([cnpj, label.padEnd(17), formatBrl(paidCents).padStart(19), name].join('  '));
      }
    }),
  );

interface SetOptions {
  municipality: string;
  cnpj: string;
  class: PayeeClass | typeof INFERRED;
}

const setCommand = new Command('set')
  .description("Correct a payee's class. Every year's totals change at once")
  .addOption(townOption())
  .requiredOption('--cnpj <cnpj>', "the payee's, with or without punctuation", cnpjOption)
  .addOption(
    new Option('--class <class>', `"${INFERRED}" undoes a correction`)
      .choices([...PAYEE_CLASSES, INFERRED])
      .makeOptionMandatory(),
  )
  .action(({ municipality, cnpj, class: chosen }: SetOptions) =>
    withServices(async ({ database }) => {
      const { name, payeeClass, moved } = await database.asJobs(db =>
        setPayeeClass(db, municipality, cnpj, chosen === INFERRED ? null : chosen),
      );
      console.log(`${name} is "${payeeClass}": its money ${MEANINGS[payeeClass]}.`);
      console.log(`${moved} transfer(s) moved.`);
    }),
  );

export const payeeCommand = new Command('payee')
  .description("See and correct whose money the FNDE's payments are")
  .addCommand(listCommand)
  .addCommand(setCommand);
