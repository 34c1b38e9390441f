import { supportMessages } from '../repositories/tracking';
import { useOwnList } from './useOwnList';

export const useSupportMessages = () => useOwnList(supportMessages, { quiet: true });
