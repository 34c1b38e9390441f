import { SOURCE_IDS } from '@monitor-fiscal/domain';
import type { Connector } from './connector';
import { fiscalConnectors } from './fiscal/connectors';
import { projectsConnectors } from './projects/connectors';
import { transfersConnectors } from './transfers/connectors';

export const CONNECTORS: readonly Connector[] = [
  ...transfersConnectors,
  ...fiscalConnectors,
  ...projectsConnectors,
].sort((a, b) => SOURCE_IDS.indexOf(a.id) - SOURCE_IDS.indexOf(b.id));
