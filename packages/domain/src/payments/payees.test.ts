import { expect, test } from 'vitest';
import { inferPayeeClass, isPrivatePerson } from './payees';

const cnpj = '99999999000100';

test.each([
  ['PREFEITURA MUNICIPAL DE VALE DO IPÊ', 'municipal'],
  ['FUNDO MUNICIPAL DE EDUCAÇÃO', 'municipal'],
  ['APM DA ESCOLA MUNICIPAL IPÊ', 'school'],
  ['CAIXA ESCOLAR ESCOLA ESTADUAL IPÊ', 'school'],
  ['SECRETARIA DE ESTADO DA EDUCACAO', 'other'],
  ['FUNDO COMUNITARIO MUNDO NOVO', 'other'],
])('%s is %s', (name, payeeClass) => {
  expect(inferPayeeClass({ cnpj, name }, '11111111000100')).toBe(payeeClass);
});

test('the city hall is municipal under any name', () => {
  expect(inferPayeeClass({ cnpj, name: 'GABINETE' }, cnpj)).toBe('municipal');
});

test.each([
  ['', 'PESSOA FICTICIA', true],
  [cnpj, 'PESSOA FICTICIA 00000000000', true],
  [cnpj, '99.999.999 PESSOA FICTICIA', true],
  [cnpj, 'CAIXA ESCOLAR 7 DE SETEMBRO', false],
])('"%s" %s is a private person: %s', (number, name, expected) => {
  expect(isPrivatePerson({ cnpj: number, name })).toBe(expected);
});
