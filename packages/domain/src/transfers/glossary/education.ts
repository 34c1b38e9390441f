import { entry } from './entry';

/** By program id. */
export const EDUCATION_PROGRAMS = new Map([
  [
    'fnde:pnae',
    entry(
      ['Merenda escolar (PNAE)', 'School meals (PNAE)'],
      ['Dinheiro para comprar os alimentos dos alunos.', "Money to buy the pupils' food."],
    ),
  ],
  [
    'fnde:pnate',
    entry(
      ['Transporte escolar (PNATE)', 'School transport (PNATE)'],
      ['Transporte dos alunos da zona rural.', 'Transport for pupils who live in the countryside.'],
    ),
  ],
  [
    'fnde:salario-educacao',
    entry(
      ['Salário-Educação', 'Education levy (Salário-Educação)'],
      [
        'Parte do município na contribuição que as empresas pagam para a educação.',
        "The town's share of the levy that firms pay for education.",
      ],
    ),
  ],
  [
    'fnde:pdde',
    entry(
      ['Dinheiro Direto na Escola (PDDE)', 'Direct school money (PDDE)'],
      [
        'Pequenos reparos e materiais, pagos direto na conta de cada escola.',
        "Small repairs and supplies, paid straight into each school's account.",
      ],
    ),
  ],
  [
    'fnde:pdde-equidade',
    entry(
      ['Dinheiro na Escola: Equidade', 'Direct school money: equity'],
      [
        'Extra sem data fixa, que vai direto para a conta de cada escola.',
        "An extra with no fixed date, paid straight into each school's account.",
      ],
    ),
  ],
  [
    'fnde:pdde-qualidade',
    entry(
      ['Dinheiro na Escola: Qualidade', 'Direct school money: quality'],
      [
        'Extra sem data fixa, que vai direto para a conta de cada escola.',
        "An extra with no fixed date, paid straight into each school's account.",
      ],
    ),
  ],
  [
    'fnde:brasil-alfabetizado',
    entry(
      ['Brasil Alfabetizado', 'Adult literacy (Brasil Alfabetizado)'],
      ['Alfabetização de jovens e adultos.', 'Literacy classes for young people and adults.'],
    ),
  ],
  [
    'fnde:par',
    entry(
      ['Obras e equipamentos (PAR)', 'Works and equipment (PAR)'],
      [
        'Obras, ônibus e equipamentos combinados com o MEC.',
        'Works, buses and equipment agreed with the ministry.',
      ],
    ),
  ],
  [
    'fnde:proinfancia',
    entry(
      ['Creches (Proinfância)', 'Day-care centres (Proinfância)'],
      [
        'Construção e equipamento de creches, combinados com o MEC.',
        'Building and equipping day-care centres, as agreed with the ministry.',
      ],
    ),
  ],
  [
    'fundeb:vaaf',
    entry(
      ['Fundeb: reforço por estado (VAAF)', 'Fundeb: state top-up (VAAF)'],
      [
        'Reforço federal para os estados com menos recurso por aluno.',
        'A federal top-up for the states with the least money per pupil.',
      ],
    ),
  ],
  [
    'fundeb:vaat',
    entry(
      ['Fundeb: reforço por município (VAAT)', 'Fundeb: town top-up (VAAT)'],
      [
        'Reforço federal para municípios com pouca receita por aluno.',
        'A federal top-up for towns with little revenue per pupil.',
      ],
    ),
  ],
  [
    'fundeb:vaar',
    entry(
      ['Fundeb: prêmio por resultado (VAAR)', 'Fundeb: results bonus (VAAR)'],
      [
        'Prêmio federal por boa gestão e melhora na aprendizagem.',
        'A federal bonus for good management and better learning.',
      ],
    ),
  ],
  [
    'fundeb:complement',
    entry(
      ['Fundeb: reforço da União', 'Fundeb: federal top-up'],
      [
        'A parte do Fundeb que vem do orçamento federal.',
        'The part of Fundeb that comes from the federal budget.',
      ],
    ),
  ],
  [
    'fundeb:full-time',
    entry(
      ['Fundeb: tempo integral', 'Fundeb: full-time schooling'],
      [
        'Reforço federal para matrículas em tempo integral.',
        'A federal top-up for full-time enrolment.',
      ],
    ),
  ],
  [
    'fundeb:shared-taxes',
    entry(
      ['Fundeb: impostos compartilhados', 'Fundeb: shared taxes'],
      [
        'Impostos de estados e municípios, divididos pelo número de alunos; paga sobretudo salários.',
        'State and town taxes, shared out by enrolment; it mostly pays salaries.',
      ],
    ),
  ],
]);
