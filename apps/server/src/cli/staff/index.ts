import { memberCommand } from './member';
import { orgCommand } from './org';
import { subscriptionCommand } from './subscription';

export const staffCommands = [orgCommand, subscriptionCommand, memberCommand];
