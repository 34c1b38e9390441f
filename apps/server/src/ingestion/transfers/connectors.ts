import type { Connector } from '../connector';
import { fndeConnector } from './fnde';
import { fnsConnector } from './fns';
import { fundebConnector } from './fundeb';

export const transfersConnectors: Connector[] = [fnsConnector, fndeConnector, fundebConnector];
