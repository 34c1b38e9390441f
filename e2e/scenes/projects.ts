import { see, tap } from '../harness/gestures';
import type { Scene } from '../harness/scene';

const openFilter = page => tap(page, /(Tipo|Situação): /).then(() => see(page, 'Fechar'));

/** Picks a filter, opens a row if one is named, and waits for the last text. */
const via =
  (filter, ...texts) =>
  async page => {
    await openFilter(page);
    await tap(page, filter, 'radio');
    for (const text of texts.slice(0, -1)) {
      await page.getByText(text).first().click();
    }
    await page.getByText(texts.at(-1)).first().waitFor();
  };

export const scenes: Scene[] = [
  { name: 'amendments-list', path: 'amendments', reach: via('Todos', 'pagos de') },
  { name: 'amendments-types', path: 'amendments', reach: openFilter },
  {
    name: 'amendments-reversal',
    path: 'amendments',
    reach: via('Relator', 'Relator Fictício', 'Estorno'),
  },
  {
    name: 'amendments-blocked',
    path: 'amendments',
    reach: via('Especial', 'Iluminação pública', 'Valor previsto'),
  },
  {
    name: 'works-empty',
    path: 'works',
    async reach(page) {
      await page.getByRole('tab', { name: 'Caixa' }).click();
      await via('Cancelada', 'Nenhuma obra')(page);
    },
  },
  { name: 'works-list', path: 'works', reach: via('Todas', 'UBS Jardim das Flores') },
  {
    name: 'works-delayed',
    path: 'works',
    reach: via('Atrasada', 'UBS Jardim das Flores', 'Sobre a obra'),
  },
  {
    name: 'works-silent',
    path: 'works',
    reach: via('Não iniciada', 'UBS Vila Nova', 'Sobre a obra'),
  },
];
