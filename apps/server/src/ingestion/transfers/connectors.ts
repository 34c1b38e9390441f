import type { Connector } from '../connector';

export const transfersConnectors: Connector[] = [];
