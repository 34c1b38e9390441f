import { Command } from 'commander';

export const supportCommand = new Command('support');
