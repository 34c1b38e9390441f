import { notesOn } from '../repositories/tracking';
import { useOwnList } from './useOwnList';

export const useNotes = (entityId: string) => useOwnList(notesOn(entityId), { quiet: true });
