import { defineWording } from './wording';

export const sources = defineWording({
  pt: {
    name: {
      fns: 'Fundo Nacional de Saúde',
      fnde: 'Fundo Nacional da Educação (FNDE)',
      fundeb: 'Fundo da educação básica (Fundeb)',
      siconfi: 'Tesouro Nacional',
      siope: 'Orçamento da educação (Siope)',
      siops: 'Orçamento da saúde (Siops)',
      amendments: 'Portal da Transparência',
      'transferegov-special': 'Emendas Pix (Transferegov)',
      congress: 'Câmara e Senado',
      sismob: 'Obras do Ministério da Saúde',
      'caixa-works': 'Obras da Caixa',
    },
    state: {
      stale: 'Desatualizada',
      failing: 'Com falha',
      not_read: 'Ainda não lida',
    },
    banner: {
      stale: 'Os dados podem estar desatualizados.',
      failing: 'Não estamos conseguindo ler a fonte oficial.',
      not_read: 'Ainda faltam dados nesta tela.',
    },
    lastRead: '{{source}}: última leitura {{time}}.',
    neverRead: '{{source}}: ainda sem leitura.',
    credit_one: 'Fonte: {{sources}}',
    credit_other: 'Fontes: {{sources}}',
  },
  en: {
    name: {
      fns: 'National Health Fund',
      fnde: 'National Education Fund (FNDE)',
      fundeb: 'Basic education fund (Fundeb)',
      siconfi: 'National Treasury',
      siope: 'Education budget (Siope)',
      siops: 'Health budget (Siops)',
      amendments: 'Transparency Portal',
      'transferegov-special': 'Pix amendments (Transferegov)',
      congress: 'Chamber and Senate',
      sismob: 'Health Ministry works',
      'caixa-works': 'Caixa works',
    },
    state: { stale: 'Stale', failing: 'Failing', not_read: 'Not read yet' },
    banner: {
      stale: 'This data may be out of date.',
      failing: 'We are unable to read the official source.',
      not_read: 'Some data is still missing here.',
    },
    lastRead: '{{source}}: last read {{time}}.',
    neverRead: '{{source}}: not read yet.',
    credit_one: 'Source: {{sources}}',
    credit_other: 'Sources: {{sources}}',
  },
});
