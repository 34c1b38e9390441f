import { accountsPart } from './accounts';
import { amendmentsPart } from './amendments';
import { fiscalPart } from './fiscal';
import { homePart } from './home';
import { indicatorsPart } from './indicators';
import { StandIn } from './server';
import { sourcesPart } from './sources';
import { trackingPart } from './tracking';
import { transfersPart } from './transfers';
import { worksPart } from './works';

export const standIn = new StandIn([
  accountsPart,
  amendmentsPart,
  fiscalPart,
  homePart,
  indicatorsPart,
  sourcesPart,
  trackingPart,
  transfersPart,
  worksPart,
]);
