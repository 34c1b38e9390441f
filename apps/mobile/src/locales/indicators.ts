import { defineWording } from './wording';

export const indicators = defineWording({
  pt: {
    title: 'Indicadores',
    detailTitle: 'Indicador',
    groups: 'Grupo de indicadores',
    hint: 'Toque em um indicador para ver os últimos anos.',
    group: { education: 'Educação', fiscal: 'Fiscais e saúde' },
    empty: 'Ainda não há indicadores deste grupo.',
    emptyWhy: 'Eles aparecem depois que o município envia seus relatórios e nós os consultamos.',
    partial: '{{year}}, parcial até {{month}}',
    partialMark: '* Parcial: não é o valor do ano fechado.',
    legalMin: 'Mínimo legal',
    legalMax: 'Máximo legal',
    limit: '{{name}}: {{value}}',
    verdict: {
      min: {
        within: 'Cumpre o mínimo',
        within_so_far: 'Cumpre o mínimo até agora',
        outside: 'Abaixo do mínimo',
        outside_so_far: 'Abaixo do mínimo até agora',
      },
      max: {
        within: 'Dentro do limite',
        within_so_far: 'Dentro do limite até agora',
        outside: 'Acima do limite',
        outside_so_far: 'Acima do limite até agora',
      },
      near: 'Perto do limite',
      doubtful: 'Possível erro de declaração',
    },
    withdrawn:
      'Cancelado: a fonte não publica mais este indicador. Este é o último valor que vimos.',
    trend: 'Últimos 5 anos',
    value: 'Valor',
    byYear: 'Ano a ano',
  },
  en: {
    title: 'Indicators',
    detailTitle: 'Indicator',
    groups: 'Group of indicators',
    hint: 'Tap an indicator to see past years.',
    group: { education: 'Education', fiscal: 'Fiscal and health' },
    empty: 'No indicators in this group yet.',
    emptyWhy: 'They appear once the municipality has filed its reports and we have read them.',
    partial: '{{year}}, partial through {{month}}',
    partialMark: '* Partial: not the closed year’s value.',
    legalMin: 'Legal minimum',
    legalMax: 'Legal maximum',
    limit: '{{name}}: {{value}}',
    verdict: {
      min: {
        within: 'Meets the minimum',
        within_so_far: 'Meets the minimum so far',
        outside: 'Below the minimum',
        outside_so_far: 'Below the minimum so far',
      },
      max: {
        within: 'Within the limit',
        within_so_far: 'Within the limit so far',
        outside: 'Above the limit',
        outside_so_far: 'Above the limit so far',
      },
      near: 'Near the limit',
      doubtful: 'Possible filing error',
    },
    withdrawn:
      'Cancelled: the source no longer publishes this indicator. This is the last value we saw.',
    trend: '5-year trend',
    value: 'Value',
    byYear: 'Year by year',
  },
});
