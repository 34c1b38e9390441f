import { amendmentsSource } from '../../sources/amendments/source';
import { caixaWorksSource } from '../../sources/caixa-works/source';
import { congressSource } from '../../sources/congress/source';
import { sismobSource } from '../../sources/sismob/source';
import { specialTransfersSource } from '../../sources/transferegov-special/source';
import { connectNational, type Connector, connectReference, connectTown } from '../connector';
import { storeAmendmentFile } from './amendmentFiles';
import { readSpecialTransfers, storeSpecialTransfers } from './amendments';
import { storeLegislators } from './legislators';
import { storeWorksOf } from './works';

export const projectsConnectors: Connector[] = [
  connectNational(amendmentsSource, storeAmendmentFile),
  connectTown(specialTransfersSource, storeSpecialTransfers, readSpecialTransfers),
  connectReference(congressSource, storeLegislators),
  connectTown(sismobSource, storeWorksOf('health_works')),
  connectNational(caixaWorksSource, storeWorksOf('bank_works')),
];
