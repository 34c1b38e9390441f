import type { TransferView } from '../../../stores/transferView';

export interface ViewProps {
  view: TransferView;
  onChange: (changes: Partial<TransferView>) => void;
}
