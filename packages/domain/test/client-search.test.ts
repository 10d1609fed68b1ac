import { expect, test } from 'vitest';
import { createClientSearchIndex, searchClients } from '../src/client-search';

function searchNames(clients, query) {
  const index = createClientSearchIndex(clients.map((client) => ({ phone: null, email: null, ...client })));
  return searchClients(index, query).map(({ name }) => name);
}

test('lists every client by name for a blank query', () => {
  const clients = [{ name: 'Zoë' }, { name: 'Émile' }, { name: 'anna' }];

  expect(searchNames(clients, ' ')).toEqual(['anna', 'Émile', 'Zoë']);
});

test.each([
  ['Renée Smit', 'RENEE'],
  ['Renee Smit', 'renée'],
  ['Sanne de Vries', 'vries  san'],
  ["Piet van 't Hof", 'van ’t hof'],
  ['Ayşe Yılmaz', 'ayse yilmaz'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
])('finds the name %s with the query %s', (name, query) => {
  expect(searchNames([{ name }, { name: 'Bob' }], query)).toEqual([name]);
});

test.each(['0612345678', '06-1234 5678', '+31 6 1234', '+31 (0)6 1234', '0031612', '31612', '56 78'])(
  'finds a phone number typed as %s',
  (query) => {
    const clients = [
      { name: 'Sanne', phone: '+31612345678' },
      { name: 'Bob', phone: '+31678563412' },
    ];

    expect(searchNames(clients, query)).toEqual(['Sanne']);
  },
);

test('finds a client by e-mail address', () => {
  const clients = [{ name: 'Sanne', email: 'krul88@example.com' }, { name: 'Bob' }];

  expect(searchNames(clients, 'Krul88@')).toEqual(['Sanne']);
});

test('lists a name that starts with the query before one that contains it', () => {
  expect(searchNames([{ name: 'Arjan' }, { name: 'Piet Jansen' }], 'jan')).toEqual(['Piet Jansen', 'Arjan']);
});
