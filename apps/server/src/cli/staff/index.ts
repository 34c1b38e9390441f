import type { Command } from 'commander';

export const staffCommands: Command[] = [];
