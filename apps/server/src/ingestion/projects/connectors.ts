import type { Connector } from '../connector';

export const projectsConnectors: Connector[] = [];
