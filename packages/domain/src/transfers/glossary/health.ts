import { entry } from './entry';

/** By the National Health Fund's action id. */
export const HEALTH_PROGRAMS = new Map([
  [
    '69182',
    entry(
      ['Saúde da Família', 'Family health teams'],
      [
        'Pago por equipe ativa nos postos; varia com o desempenho.',
        'Paid per active team at the health posts; varies with performance.',
      ],
    ),
  ],
  [
    '69168',
    entry(
      ['Atenção primária por habitante', 'Primary care per resident'],
      ['Valor calculado pela população do município.', "Worked out from the town's population."],
    ),
  ],
  [
    '69704',
    entry(
      ['Saúde bucal', 'Dental care'],
      ['Equipes de dentistas e serviços odontológicos.', "Dentists' teams and dental services."],
    ),
  ],
  [
    '68741',
    entry(
      ['Saúde bucal: incentivo à parte', 'Dental care: separate incentive'],
      ['Equipes de dentistas e serviços odontológicos.', "Dentists' teams and dental services."],
    ),
  ],
  [
    '69164',
    entry(
      ['Equipes multiprofissionais (eMulti)', 'Support teams (eMulti)'],
      [
        'Psicólogos, nutricionistas e outros que apoiam os postos.',
        'Psychologists, dietitians and others who support the health posts.',
      ],
    ),
  ],
  [
    '69166',
    entry(
      ['Outros programas da atenção primária', 'Other primary care'],
      [
        'Demais serviços e equipes da atenção primária.',
        'The other services and teams of primary care.',
      ],
    ),
  ],
  [
    '69172',
    entry(
      ['Compensação de transição', 'Transition cushion'],
      [
        'Reduz perdas com a mudança da regra de cálculo.',
        'Softens losses from the change of formula.',
      ],
    ),
  ],
  [
    '67598',
    entry(
      ['Agentes comunitários (ACS)', 'Community health workers (ACS)'],
      ['Salário de quem visita as famílias em casa.', 'Pay for those who visit families at home.'],
    ),
  ],
  [
    '67618',
    entry(
      ['Agentes de endemias (ACE)', 'Disease control workers (ACE)'],
      [
        'Salário de quem combate a dengue e outras endemias.',
        'Pay for those who fight dengue and other endemic diseases.',
      ],
    ),
  ],
  [
    '67918',
    entry(
      ['Piso da enfermagem', 'Nursing pay top-up'],
      [
        'Complemento para pagar o piso de enfermeiros, técnicos, auxiliares e parteiras.',
        'Tops up the minimum pay of nurses, technicians, aides and midwives.',
      ],
    ),
  ],
  [
    '61659',
    entry(
      ['Hospitais e exames (Teto MAC)', 'Hospitals and tests (Teto MAC)'],
      [
        'Valor para internações, consultas especializadas e exames.',
        'Pays for hospital stays, specialist visits and tests.',
      ],
    ),
  ],
  [
    '69922',
    entry(
      ['Hospitais e exames: repasse à parte', 'Hospitals and tests: separate transfer'],
      [
        'Valor para internações, consultas especializadas e exames.',
        'Pays for hospital stays, specialist visits and tests.',
      ],
    ),
  ],
  [
    '62087',
    entry(
      ['Hemodiálise e nefrologia (FAEC)', 'Dialysis and kidney care (FAEC)'],
      [
        'Paga tratamentos renais já realizados, meses depois.',
        'Pays for kidney treatment already given, months later.',
      ],
    ),
  ],
  [
    '62079',
    entry(
      ['SAMU 192', 'SAMU 192'],
      ['Ambulâncias e central de urgência.', 'Ambulances and the emergency call centre.'],
    ),
  ],
  [
    '68722',
    entry(
      ['Farmácia básica', 'Basic pharmacy'],
      ['Compra dos remédios e medicamentos essenciais.', 'Buys essential medicines.'],
    ),
  ],
  [
    '68780',
    entry(
      ['Vigilância em saúde', 'Health surveillance'],
      ['Ações de prevenção e controle de doenças.', 'Preventing and controlling disease.'],
    ),
  ],
  [
    '62113',
    entry(
      ['Vigilância sanitária', 'Sanitary inspection'],
      [
        'Fiscalização de alimentos, farmácias e serviços.',
        'Inspection of food, pharmacies and services.',
      ],
    ),
  ],
  [
    '62111',
    entry(
      ['IST, aids e hepatites', 'STIs, AIDS and hepatitis'],
      ['Prevenção, testes e acompanhamento.', 'Prevention, tests and follow-up.'],
    ),
  ],
  [
    '63402',
    entry(
      ['Alimentação e nutrição', 'Food and nutrition'],
      ['Ações de alimentação saudável.', 'Promoting healthy eating.'],
    ),
  ],
  [
    '69482',
    entry(
      ['Rede Alyne', 'Rede Alyne'],
      ['Cuidado com gestantes e bebês.', 'Care for pregnant women and babies.'],
    ),
  ],
  [
    '68909',
    entry(
      ['Emenda: reforço dos postos', 'Amendment: health posts'],
      [
        'Dinheiro extra e temporário para custear os postos.',
        'Extra, temporary money to run the health posts.',
      ],
    ),
  ],
  [
    '65061',
    entry(
      ['Emenda: reforço dos hospitais', 'Amendment: hospital care'],
      [
        'Dinheiro extra e temporário para hospitais e especialidades.',
        'Extra, temporary money for hospitals and specialists.',
      ],
    ),
  ],
  [
    '68905',
    entry(
      ['Emenda: estrutura dos postos', 'Amendment: health post facilities'],
      [
        'Para as obras ou os equipamentos aprovados na proposta.',
        'For the works or equipment approved in the proposal.',
      ],
    ),
  ],
  [
    '68903',
    entry(
      ['Emenda: estrutura especializada', 'Amendment: specialist facilities'],
      [
        'Para as obras ou os equipamentos aprovados na proposta.',
        'For the works or equipment approved in the proposal.',
      ],
    ),
  ],
]);
