import type { Connector } from '../connector';

export const fiscalConnectors: Connector[] = [];
