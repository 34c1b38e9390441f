import { siconfi } from '../../sources/siconfi';
import { siope } from '../../sources/siope';
import { siops } from '../../sources/siops';
import { type Connector, connectTown } from '../connector';
import { storeIndicators } from './storeIndicators';
import { storeSiconfi } from './storeSiconfi';

export const fiscalConnectors: Connector[] = [
  connectTown(siconfi, storeSiconfi),
  connectTown(siope, storeIndicators),
  connectTown(siops, storeIndicators),
];
