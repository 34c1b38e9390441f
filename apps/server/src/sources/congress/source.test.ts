import { affiliationAmong, nameKeyOf } from '@monitor-fiscal/domain/amendments';
import { expect, test } from 'vitest';
import { describeRecorded, recordedJson } from '../../../testing/recordings';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import { congressSource, legislatureOn } from './source';

const deputy = (id, nome, siglaPartido) => ({ id, nome, siglaPartido, siglaUf: 'RS' });
const senateList = Parlamentar => ({ Parlamentares: { Parlamentar } });

async function readRosters({ deputies, senators, pastSenators = [] }) {
  const client = await clientServing({
    'dadosabertos.camara.leg.br/': ({ query }) => jsonReply(deputies(query)),
    'legis.senado.leg.br/dadosabertos/senador/lista/': ({ route }) =>
      jsonReply(
        route === 'atual.json'
          ? senators
          : { ListaParlamentarLegislatura: senateList(pastSenators) },
      ),
  });
  const people = await congressSource.read({ client, today: '2027-02-01' });
  return { people, named: name => people.filter(each => each.nameKey === nameKeyOf(name)) };
}

const ONE_SENATOR = {
  ListaParlamentarEmExercicio: senateList({
    IdentificacaoParlamentar: {
      CodigoParlamentar: '7',
      NomeParlamentar: 'Ana Lima',
      SiglaPartidoParlamentar: 'NOVO',
      UfParlamentar: 'RS',
    },
  }),
};

test('a legislature begins on 1 February', () => {
  expect(['2023-01-31', '2027-01-31', '2027-02-01'].map(legislatureOn)).toEqual([56, 57, 58]);
});

test('past terms, later pages, old spellings and lists of one are all read', async () => {
  const { named } = await readRosters({
    deputies(query) {
      if (query.get('idLegislatura') !== '56') {
        return { dados: [deputy(1, 'José Souza', 'ATUAL')], links: [] };
      }
      return query.get('pagina') === '1'
        ? { dados: [deputy(1, 'Dr. Zé', 'VELHO')], links: [{ rel: 'next' }] }
        : { dados: [deputy(2, 'Ana Lima', 'VELHO')], links: [] };
    },
    senators: ONE_SENATOR,
    pastSenators: {
      IdentificacaoParlamentar: { CodigoParlamentar: '8', NomeParlamentar: 'Rui Prado' },
      Mandatos: { Mandato: { UfParlamentar: 'BA' } },
    },
  });
  expect(affiliationAmong(named('DR ZE'), 'RS')).toEqual({ party: 'ATUAL', state: 'RS' });
  expect(named('ANA LIMA')).toHaveLength(2);
  expect(affiliationAmong(named('ANA LIMA'), 'RS')).toEqual({ party: 'NOVO', state: 'RS' });
  expect(affiliationAmong(named('RUI PRADO'), 'RS')).toEqual({ party: null, state: 'BA' });
});

test('an empty house is a failure', async () => {
  const reading = readRosters({
    deputies: () => ({ dados: [], links: [] }),
    senators: ONE_SENATOR,
  });
  await expect(reading).rejects.toThrow('no sitting member');
});

describeRecorded('the real rosters', () => {
  test('hold both houses, and match authors by their exact name', async () => {
    const { people, named } = await readRosters({
      deputies: () => recordedJson('congress/camara-deputados-current-2026-03.json'),
      senators: recordedJson('congress/senado-lista-atual-2026-03-21.json'),
    });
    const count = keep => new Set(people.filter(keep).map(each => each.code)).size;
    expect(count(each => each.house === 'chamber')).toBe(513);
    expect(count(each => each.house === 'chamber' && each.state === 'RS')).toBe(31);
    expect(count(each => each.house === 'senate')).toBe(81);

    const successor = 'RODRIGO DA ZAELI (EX-PARLAMENTAR ABILIO BRUNINI, NOS TERMOS';
    expect(['HEITOR SCHUCH', 'LUIS TIBÉ', successor].flatMap(named)).toMatchObject([
      { code: '178964', party: 'PSB', state: 'RS' },
      { code: '160510', party: 'AVANTE', state: 'MG' },
      { code: '230767', party: 'PL', state: 'MT' },
    ]);
    const nobodies = ['ABILIO BRUNINI', 'RELATOR GERAL', 'BANCADA DO RIO GRANDE DO SUL'];
    expect(nobodies.flatMap(named)).toEqual([]);
  });
});
