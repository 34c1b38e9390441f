import core from './001-core';
import accounts from './002-accounts';
import transfers from './003-transfers';
import fiscal from './004-fiscal';
import projects from './005-projects';
import tracking from './006-tracking';
import readings from './007-readings';
import transferDays from './008-transfer-days';

/** In order. A released migration never changes: add the next number instead. */
export const MIGRATIONS: readonly string[] = [
  core,
  accounts,
  transfers,
  fiscal,
  projects,
  tracking,
  readings,
  transferDays,
];
