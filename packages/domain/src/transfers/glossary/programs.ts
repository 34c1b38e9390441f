import { asSentence, type Language } from '../../core';
import type { ProgramRef } from '../schemas';
import { searchWords } from '../search';
import { EDUCATION_PROGRAMS } from './education';
import { HEALTH_PROGRAMS } from './health';
import { HEALTH_BLOCKS, HEALTH_FAMILIES, HEALTH_GROUPS } from './healthFamilies';

const PROGRAMS = new Map([...HEALTH_PROGRAMS, ...EDUCATION_PROGRAMS]);

/** Ids change over the years, so a new one is recognised by how its name starts. */
function familyOf(officialName: string) {
  const [, start = '', rest = ''] = /^(.+?) - (.+)$/s.exec(officialName) ?? [];
  const family = HEALTH_FAMILIES.get(start.trim());
  return family && { ...family, rest };
}

/** A program's short plain name. An unknown program keeps its official one, without the shouting. */
export function programName({ programId, program }: ProgramRef, language: Language): string {
  const family = familyOf(program);
  return (
    PROGRAMS.get(programId)?.name[language] ??
    family?.name[language].replace('{}', () => asSentence(family.rest)) ??
    asSentence(program)
  );
}

/** One sentence on what a program pays for, or null if not even its group is known. */
export function programPurpose(
  { programId, program, groupId }: ProgramRef & { groupId?: number | null },
  language: Language,
): string | null {
  const known = PROGRAMS.get(programId) ?? familyOf(program) ?? HEALTH_GROUPS.get(groupId ?? 0);
  return known?.purpose[language] ?? null;
}

export const healthBlockOf = (blockId: number | null) => HEALTH_BLOCKS.get(blockId ?? 0);
export const healthGroupOf = (groupId: number | null) => HEALTH_GROUPS.get(groupId ?? 0);

let plainWords: { programId: string; words: string[] }[] | undefined;

/** The programs whose plain name or purpose has a word that starts with this folded one. */
export function programIdsCalled(word: string): string[] {
  plainWords ??= [...PROGRAMS].map(([programId, { name, purpose }]) => ({
    programId,
    words: searchWords(`${name.pt} ${name.en} ${purpose.pt}`),
  }));
  return plainWords
    .filter(({ words }) => words.some(each => each.startsWith(word)))
    .map(({ programId }) => programId);
}
