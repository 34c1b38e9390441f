import { entry } from './entry';

/** By the start of the official name. `{}` stands for the rest of it. */
export const HEALTH_FAMILIES = new Map([
  [
    'FAEC',
    entry(
      ['{} (FAEC)', '{} (FAEC)'],
      [
        'Paga procedimentos já realizados, meses depois; o valor varia.',
        'Pays for procedures already done, months later; the amount varies.',
      ],
    ),
  ],
  [
    'CBAF',
    entry(
      ['Farmácia básica: {}', 'Basic pharmacy: {}'],
      ['Compra dos remédios essenciais.', 'Buys essential medicines.'],
    ),
  ],
  [
    'NOVO PAC',
    entry(
      ['Novo PAC: {}', 'Novo PAC: {}'],
      [
        'Construção de unidades de saúde; acompanhe em Obras.',
        'Builds health units; follow it under Works.',
      ],
    ),
  ],
  [
    'EMENDA',
    entry(
      ['Emenda: {}', 'Amendment: {}'],
      [
        'Dinheiro extra indicado por um parlamentar.',
        'Extra money directed by a member of Congress.',
      ],
    ),
  ],
]);

/** By group id. */
export const HEALTH_GROUPS = new Map([
  [
    12,
    entry(
      ['Atenção primária', 'Primary care'],
      ['Postos de saúde e suas equipes.', 'Health posts and their teams.'],
    ),
  ],
  [
    14,
    entry(
      ['Média e alta complexidade', 'Hospital and specialist care'],
      [
        'Hospitais, especialistas, exames e urgência.',
        'Hospitals, specialists, tests and emergency care.',
      ],
    ),
  ],
  [
    34,
    entry(
      ['Vigilância em saúde', 'Health surveillance'],
      [
        'Prevenção de doenças, vacinação e fiscalização sanitária.',
        'Disease prevention, vaccination and sanitary inspection.',
      ],
    ),
  ],
  [
    35,
    entry(
      ['Farmácia', 'Pharmacy'],
      ['Remédios básicos entregues à população.', 'Basic medicines handed out to the public.'],
    ),
  ],
  [
    17,
    entry(
      ['Gestão do SUS', 'Health system management'],
      ['Apoio à gestão da saúde.', 'Support for managing the health system.'],
    ),
  ],
  [
    18,
    entry(
      ['Investimento em postos de saúde', 'Investment in health posts'],
      [
        'Construção, ampliação e equipamentos de postos de saúde.',
        'Building, extending and equipping health posts.',
      ],
    ),
  ],
  [
    19,
    entry(
      ['Investimento em atenção especializada', 'Investment in specialist care'],
      [
        'Obras e equipamentos de hospitais, CAPS e policlínicas.',
        'Works and equipment for hospitals, mental health centres and clinics.',
      ],
    ),
  ],
]);

/** By block id. */
export const HEALTH_BLOCKS = new Map([
  [
    10,
    entry(
      ['Custeio', 'Running costs'],
      ['Mantém os serviços funcionando no dia a dia.', 'Keeps services running day to day.'],
    ),
  ],
  [
    11,
    entry(
      ['Investimento', 'Investment'],
      ['Obras, equipamentos e veículos.', 'Works, equipment and vehicles.'],
    ),
  ],
]);
