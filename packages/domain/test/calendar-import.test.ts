import { expect, test } from 'vitest';
import { suggestEventKind, TitleMatcher } from '../src/calendar-import';

function matchTitle(title) {
  const matcher = new TitleMatcher([{ name: 'Knippen' }, { name: 'Knippen & föhnen' }]);
  for (const name of ['Piet', 'Chloë de Wit', 'Jan Bos', 'Jan Bos', 'Els de Vrij']) matcher.addClient({ name });
  return matcher.matchTitle(title);
}

test.each([
  ['KNIPPEN/fohnen: Chloe de Wit', 'Chloë de Wit', 'Knippen & föhnen'],
  ['Piet knippen', 'Piet', 'Knippen'],
  ['Piet Jansen knippen', undefined, 'Knippen'],
  ['Chloë de Witte bijknippen', undefined, undefined],
  ['Jan Bos', undefined, undefined],
])('matches %j to client %j and service %j', (title, clientName, serviceName) => {
  const { client, service } = matchTitle(title);

  expect([client?.name, service?.name]).toEqual([clientName, serviceName]);
});

test.each([
  [{ title: 'Mevrouw Smit' }, 'appointment'],
  [{ title: 'Els de Vrij' }, 'appointment'],
  [{ title: 'Lunchpauze' }, 'timeBlock'],
  [{ title: 'Verbouwing', canBeAppointment: false }, 'timeBlock'],
  [{ title: 'Zomervakantie', canBeAppointment: false, isTransparent: true }, 'timeBlock'],
  [{ title: 'Piet jarig', canBeAppointment: false, isTransparent: true }, 'skipped'],
])('suggests for %j the kind %s', (traits, expectedKind) => {
  const event = { canBeAppointment: true, isTransparent: false, ...matchTitle(traits.title), ...traits };

  expect(suggestEventKind(event)).toBe(expectedKind);
});
