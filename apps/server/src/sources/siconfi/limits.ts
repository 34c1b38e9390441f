import { centsFromReais } from '@monitor-fiscal/domain';
import { type IndicatorCode, indicatorSchema } from '@monitor-fiscal/domain/indicators';
import * as z from 'zod';
import type { DeclaredIndicator } from '../indicators';
import { FEDERAL_DISTRICT, type Scope } from './api';
import type { Archive } from './archive';
import { type Delivery, lastMonthOf } from './deliveries';
import { type Cell, cellAt, readRgf, readRreo } from './reports';

const figuresSchema = z.array(indicatorSchema.pick({ code: true, value: true }));
type Figures = z.infer<typeof figuresSchema>;

const present = (...pairs: [IndicatorCode, number | undefined][]): Figures =>
  pairs.flatMap(([code, value]) => (value ? { code, value } : []));

const SUMMARY = 'RREO-Anexo 14';

function summaryFigures(cells: Cell[]): Figures {
  const applied = (account: RegExp) =>
    cellAt(cells, { annex: SUMMARY, account, column: '% Aplicado Até o Bimestre' });
  const shares = present(
    ['health_minimum', applied(/^AplicacaoTotalDasDespesasComAcoesEServicosPublicosDeSaude$/)],
    ['education_minimum', applied(/^MinimoAnualDasReceitasDeImpostosNaManutencao/)],
    ['fundeb_pay', applied(/^MinimoAnualDoFUNDEBNaRemuneracao/)],
  );
  // Some towns write 0.28 for 28%. In such a report, 1.02 is 102%.
  const fractionsUnder = shares.some(({ value }) => value > 0 && value < 1) ? 2 : 0;
  const revenue = cellAt(cells, {
    annex: SUMMARY,
    account: 'ReceitaCorrenteLiquidaDemonstrativoSimplificado',
    column: 'Até o Bimestre',
  });
  return [
    ...shares.map(({ code, value }) => ({
      code,
      value: value > 0 && value < fractionsUnder ? Math.round(value * 10_000) / 100 : value,
    })),
    ...present(['net_current_revenue', revenue && centsFromReais(revenue)]),
  ];
}

function managementFigures(cells: Cell[], { period, months }: Delivery): Figures {
  const share = (annex: string, account: string, column = '% sobre a RCL Ajustada') =>
    cellAt(cells, { annex: `RGF-Anexo ${annex}`, account, column });
  const periodColumn = `Até o ${period}º ${months === 6 ? 'Semestre' : 'Quadrimestre'}`;
  return present(
    ['personnel', share('01', 'DespesaComPessoalTotal')],
    [
      'net_debt',
      share('06', 'DividaConsolidadaLiquidaDemonstrativoSimplificado') ??
        share('02', 'PercentualDaDCLSobreARCL', periodColumn),
    ],
  );
}

/** The indicators of the year's newest RREO summary and newest RGF. */
export async function readLimits(scope: Scope, archive: Archive): Promise<DeclaredIndicator[]> {
  async function newest(
    report: Delivery['report'],
    read: (delivery: Delivery) => Promise<Cell[] | null>,
    figuresIn: (cells: Cell[], delivery: Delivery) => Figures,
  ) {
    for (const delivery of archive.deliveriesOf(report).reverse()) {
      const figures = await archive.digest(delivery, 'indicators', figuresSchema, async () => {
        const found = figuresIn((await read(delivery)) ?? [], delivery);
        return found.length > 0 ? found : null;
      });
      if (figures) {
        const throughMonth = lastMonthOf(delivery);
        return figures.map(figure => ({ ...figure, throughMonth, ownMinimum: null }));
      }
    }
    return [];
  }
  const summary = await newest('rreo', each => readRreo(scope, each, SUMMARY), summaryFigures);
  if (scope.entityId === FEDERAL_DISTRICT) {
    // Its limits on health, staff and debt are not a town's, by which these would be judged.
    return summary.filter(({ code }) => code !== 'health_minimum');
  }
  return [...summary, ...(await newest('rgf', each => readRgf(scope, each), managementFigures))];
}
