import { Command } from 'commander';

export const payeeCommand = new Command('payee');
