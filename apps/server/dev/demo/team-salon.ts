import type { WeekdayHours } from '@salon/domain/opening-hours';
import type { DemoSalon } from './demo-salon';

const WOMENS_CUT = 'Knippen dames';
const MENS_CUT = 'Knippen heren';
const CHILDRENS_CUT = 'Knippen kinderen';
const ROOT_COLOR = 'Uitgroei kleuren';
const HIGHLIGHTS = 'Highlights';

function createHours(weekdays: number[], start: string, end: string): WeekdayHours[] {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

export const TEAM_SALON: DemoSalon = {
  owner: { name: 'Yasmin', email: 'team@example.com', phone: '+31612345601' },
  business: {
    name: 'Studio Maas',
    slug: 'team',
    addressText: 'Nieuwe Binnenweg 112, 3015 BG Rotterdam',
    phone: '+31101234567',
    contactEmail: 'team@example.com',
    kvkNumber: '87654321',
    description: 'Yasmin, Noor en Daan knippen en kleuren in hartje Rotterdam.',
    openingHours: [...createHours([2, 3, 4, 5], '09:00', '18:00'), ...createHours([6], '09:00', '16:00')],
    published: true,
  },
  pastDayCount: 7,
  futureDayCount: 14,
  busyDayVisitCount: 13,
  lunchBreak: { start: '13:00', end: '13:30' },
  colleagues: [
    {
      name: 'Noor',
      serviceNames: [WOMENS_CUT, MENS_CUT, ROOT_COLOR, HIGHLIGHTS],
      workingHours: createHours([2, 3, 4, 5, 6], '09:00', '16:00'),
    },
    {
      name: 'Daan',
      serviceNames: [MENS_CUT, CHILDRENS_CUT],
      workingHours: [...createHours([3, 4, 5], '10:00', '18:00'), ...createHours([6], '09:00', '13:00')],
    },
  ],
  waitingClients: [
    {
      name: 'Merel Postma',
      email: 'merel.postma@example.com',
      phone: '+31612345602',
      serviceNames: [WOMENS_CUT, ROOT_COLOR],
    },
    { name: 'Karim Haddou', email: 'karim.haddou@example.com', phone: '+31612345603', serviceNames: [MENS_CUT] },
  ],
  services: [
    {
      service: {
        name: WOMENS_CUT,
        category: 'Knippen',
        description: 'Wassen, knippen en in model föhnen.',
        durationMin: 45,
        priceCents: 4600,
      },
      visitIntervalDays: 18,
      firstNames: `Julia Sophie Tess Sara Lisa Amber Isa Laura Kim Naomi Demi Floor Hanna Ilse Jasmijn Karin Leonie
        Manon Nadia Olga Paulien Romy Selma Tamara Vera Wendy Yara Anne Britt Carlijn Dewi Eline Frederique Gwen
        Hilde Imane Janneke Kiki Loes Marit`.split(/\s+/),
      notes: ['Wil altijd de stoel bij het raam.', 'Fijn haar, geen lagen.'],
    },
    {
      service: {
        name: MENS_CUT,
        category: 'Knippen',
        description: 'Van klassiek tot fade.',
        durationMin: 30,
        priceCents: 3100,
      },
      visitIntervalDays: 14,
      firstNames: `Adam Bart Casper Dirk Erik Frank Guus Hugo Ilias Jan Kees Leon Mark Nick Omar Paul Quinten Rob
        Sjoerd Tom Umut Victor Willem Xavier Yassin Arjen Boris Cas Douwe Evert Ferdi Gert Hidde Ivo Jelle Kasper
        Levi Milan Nordin Otto Peter Remco Sven Teun Vincent Wessel Yuri Anton Berend Chris`.split(/\s+/),
      notes: ['Hoge fade, bovenop vingerlengte.', 'Scheiding rechts, geen gel.'],
    },
    {
      service: {
        name: CHILDRENS_CUT,
        category: 'Knippen',
        description: 'Tot en met 12 jaar.',
        durationMin: 30,
        priceCents: 2100,
      },
      visitIntervalDays: 21,
      firstNames: 'Finn Saar Mees Liv Noud Evi Siem Nora Boaz Fenna Jip Lina'.split(' '),
      notes: [],
    },
    {
      service: {
        name: ROOT_COLOR,
        category: 'Kleuren',
        description: 'Aanbrengen, laten inwerken, uitspoelen en föhnen.',
        durationMin: 90,
        processingOffsetMinutes: 30,
        processingDurationMinutes: 35,
        priceCents: 6200,
      },
      visitIntervalDays: 18,
      firstNames: `Astrid Bianca Carla Diana Ellen Farida Gerda Heleen Irene Joke Karlijn Lydia Marjan Nel Patricia Ria
        Sandra Thea Ursula Wilma Annemiek Brigitte Corine Desiree`.split(/\s+/),
      notes: ['Kleur 5.0 en 5.3 (2:1), 6%.', 'Grijsdekking bij de slapen eerst aanbrengen.'],
    },
    {
      service: {
        name: HIGHLIGHTS,
        category: 'Kleuren',
        description: 'Met folies en een toner. De prijs hangt af van je haarlengte.',
        durationMin: 120,
        processingOffsetMinutes: 45,
        processingDurationMinutes: 45,
        bufferMinutes: 15,
        priceCents: 9500,
        isFromPrice: true,
      },
      visitIntervalDays: 21,
      firstNames: 'Babette Celine Daphne Esmee Fabienne Isabel Jill Lauren Maud Nina'.split(' '),
      notes: ['Fijne highlights rond het gezicht, toner 10.21.'],
    },
  ],
};
