import { expect, test } from 'vitest';
import { asProperName, asSentence, foldText, typedText } from './text';

test('search ignores case, accents and spacing', () => {
  expect(foldText('  ATENÇÃO   Primária ')).toBe('atencao primaria');
});

test('shouted source text is calmed, and keeps its acronyms', () => {
  expect(asProperName('FUNDO MUNICIPAL DE SAÚDE')).toBe('Fundo Municipal de Saúde');
  expect(asProperName('SECRETARIA DE EDUCACAO')).toBe('Secretaria de Educação');
  expect(asSentence('CONSTRUÇÃO DE UBS PORTE III')).toBe('Construção de UBS porte III');
  expect(asSentence('Quadra do CIEP')).toBe('Quadra do CIEP');
});

test('typed text is counted in characters and kept as typed', () => {
  const note = typedText(1, 3);
  expect(note.parse('🏥 a')).toBe('🏥 a');
  const refused = ['   ', 'abcd', 'a\0', '\ud83c'].filter(text => !note.safeParse(text).success);
  expect(refused).toHaveLength(4);
});
