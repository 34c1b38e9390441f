import { see } from '../harness/gestures';
import { editing } from '../harness/replies';
import type { Scene } from '../harness/scene';

const showing = text => page => see(page, text);
const scrollingTo = text => page =>
  page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

/** The demo's years differ by their age, so each is reached from the current one. */
const yearAged = (age, then) => async page => {
  await showing('Mês a mês')(page);
  const next = page.getByRole('button', { name: 'Próximo ano' });
  if (await next.isEnabled()) {
    await next.click();
  }
  for (let step = 0; step < age; step++) {
    await page.getByRole('button', { name: 'Ano anterior' }).click();
  }
  await then(page);
};

const answering = read =>
  editing('/fiscal/summary', json =>
    Object.assign(json, { totals: null, periods: [], categories: [], remarks: [], read }),
  );

const opening = (name, then) => async page => {
  await page.getByText(name).click();
  await showing('Ano a ano')(page);
  await then?.(page);
};

export const scenes: Scene[] = [
  { name: 'fiscal-year', path: 'fiscal', reach: showing('Mês a mês') },
  { name: 'fiscal-table', path: 'fiscal', reach: scrollingTo('De onde veio') },
  { name: 'fiscal-remark', path: 'fiscal', reach: yearAged(3, showing('Confira com')) },
  { name: 'fiscal-gap', path: 'fiscal', reach: yearAged(4, showing('falta de dados')) },
  { name: 'fiscal-bimesters', path: 'fiscal', reach: yearAged(5, showing('Bimestre a')) },
  {
    name: 'fiscal-empty',
    path: 'fiscal',
    prepare: answering(true),
    reach: showing('Ainda não há'),
  },
  {
    name: 'fiscal-not-read',
    path: 'fiscal',
    prepare: answering(false),
    reach: showing('Ainda não consultamos'),
  },
  { name: 'indicators-education', path: 'indicators', reach: showing('Gasto por aluno') },
  {
    name: 'indicators-fiscal',
    path: 'indicators',
    async reach(page) {
      await page.getByRole('tab', { name: 'Fiscais e saúde' }).click();
      await showing('Gasto com pessoal')(page);
    },
  },
  {
    name: 'indicators-trend',
    path: 'indicators',
    reach: opening('Impostos aplicados em educação', undefined),
  },
  {
    name: 'indicators-years',
    path: 'indicators',
    reach: opening('Valor de impostos aplicado', scrollingTo('Últimos 5 anos')),
  },
];
