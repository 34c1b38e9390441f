import type { IndicatorDefinition } from './definition';

const NEW_FUNDEB_YEAR = 2021;
/** Last year's balance can be spent too, so a share of this year's Fundeb can pass 100%. */
const FUNDEB_SHARE = [0, 1000] as const;

export const EDUCATION_INDICATORS = {
  education_minimum: {
    unit: 'pct',
    label: { pt: 'Impostos aplicados em educação', en: 'Taxes spent on education' },
    explanation: {
      pt: 'A Constituição manda aplicar no ensino ao menos 25% da receita de impostos do ano.',
      en: "The Constitution requires at least 25% of the year's tax revenue to go to schooling.",
    },
    limitIn: () => ({ min: 25 }),
  },
  fundeb_pay: {
    unit: 'pct',
    label: { pt: 'Fundeb pago aos profissionais', en: 'Fundeb paid to education staff' },
    explanation: {
      pt: 'Parte do Fundeb, o fundo da educação básica, usada para pagar os profissionais da educação.',
      en: 'The share of Fundeb, the basic education fund, used to pay education staff.',
    },
    limitIn: year => ({ min: year < NEW_FUNDEB_YEAR ? 60 : 70 }),
    believable: FUNDEB_SHARE,
  },
  fundeb_unspent: {
    unit: 'pct',
    label: { pt: 'Fundeb não usado no ano', en: 'Fundeb left unspent' },
    explanation: {
      pt: 'Parte do Fundeb recebido que ainda não foi gasta. O limite só vale no fim do ano.',
      en: 'The share of the Fundeb received that is not yet spent. The limit applies only at year end.',
    },
    limitIn: year => ({ max: year < NEW_FUNDEB_YEAR ? 5 : 10 }),
    judgedOnlyWhenClosed: true,
  },
  fundeb_full_time: {
    unit: 'pct',
    label: { pt: 'Fundeb aplicado em tempo integral', en: 'Fundeb spent on full-time schooling' },
    explanation: {
      pt: 'Parte do Fundeb usada para criar matrículas em tempo integral, exigida desde 2026.',
      en: 'The share of Fundeb used to create full-time places, required since 2026.',
    },
    limitIn: year => (year < 2026 ? {} : { min: 4 }),
  },
  vaat_capital: {
    unit: 'pct',
    label: {
      pt: 'Complemento do Fundeb em obras e equipamentos',
      en: 'Fundeb top-up spent on works and equipment',
    },
    explanation: {
      pt: 'Quem recebe o complemento federal VAAT deve investir ao menos 15% dele.',
      en: 'A town that gets the federal VAAT top-up must invest at least 15% of it.',
    },
    limitIn: () => ({ min: 15 }),
    believable: FUNDEB_SHARE,
  },
  vaat_early_years: {
    unit: 'pct',
    label: {
      pt: 'Complemento do Fundeb na educação infantil',
      en: 'Fundeb top-up spent on early years',
    },
    explanation: {
      pt: 'Parte do complemento federal VAAT usada em creche e pré-escola. Cada município tem o seu mínimo.',
      en: 'The share of the federal VAAT top-up spent on nursery and preschool. Each town has its own minimum.',
    },
    believable: FUNDEB_SHARE,
  },
  education_spent: {
    unit: 'brl',
    label: { pt: 'Valor de impostos aplicado em educação', en: 'Tax money spent on education' },
    explanation: {
      pt: 'Quanto foi aplicado no ensino, em reais, diante dos 25% exigidos até o mesmo período.',
      en: 'What went to schooling, in reais, against the 25% required up to the same period.',
    },
  },
  education_share: {
    unit: 'pct',
    label: { pt: 'Peso da educação no gasto total', en: "Education's share of all spending" },
    explanation: {
      pt: 'De tudo o que o município gastou, a parte que foi para a educação.',
      en: 'Of everything the town spent, the part that went to education.',
    },
  },
  per_pupil: {
    unit: 'brl',
    label: { pt: 'Gasto por aluno', en: 'Spending per pupil' },
    explanation: {
      pt: 'O gasto com a educação básica desde janeiro, dividido pelo número de alunos.',
      en: 'Basic education spending since January, divided by the number of pupils.',
    },
  },
  per_pupil_early_years: {
    unit: 'brl',
    label: { pt: 'Gasto por aluno da educação infantil', en: 'Spending per early-years pupil' },
    explanation: {
      pt: 'O gasto com creche e pré-escola desde janeiro, dividido pelo número de alunos.',
      en: 'Nursery and preschool spending since January, divided by the number of pupils.',
    },
  },
  per_pupil_primary: {
    unit: 'brl',
    label: { pt: 'Gasto por aluno do ensino fundamental', en: 'Spending per primary pupil' },
    explanation: {
      pt: 'O gasto com o ensino fundamental desde janeiro, dividido pelo número de alunos.',
      en: 'Primary school spending since January, divided by the number of pupils.',
    },
  },
} satisfies Record<string, IndicatorDefinition>;
