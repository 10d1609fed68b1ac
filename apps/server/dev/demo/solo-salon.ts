import type { DemoSalon } from './demo-salon';

export const SOLO_SALON: DemoSalon = {
  owner: { name: 'Lotte van Dijk', email: 'demo@example.com', phone: '+31612345600' },
  business: {
    name: 'Kapsalon Lotte',
    slug: 'demo',
    addressText: 'Twijnstraat 24, 3511 ZL Utrecht',
    phone: '+31301234567',
    contactEmail: 'demo@example.com',
    kvkNumber: '12345678',
    description: 'Kleine salon in de Utrechtse binnenstad. Eén stoel, alle aandacht en een goede kop koffie.',
    openingHours: [
      { weekday: 2, start: '09:00', end: '17:30' },
      { weekday: 3, start: '09:00', end: '17:30' },
      { weekday: 4, start: '10:00', end: '20:00' },
      { weekday: 5, start: '09:00', end: '17:30' },
      { weekday: 6, start: '09:00', end: '16:00' },
    ],
    published: true,
    loyaltyEnabled: true,
    loyaltyVisitsNeeded: 6,
    loyaltyReward: 'Gratis haarmasker met hoofdmassage',
  },
  pastDayCount: 120,
  futureDayCount: 21,
  lunchBreak: { start: '12:30', end: '13:00' },
  colleagues: [],
  waitingClients: [],
  services: [
    {
      service: {
        name: 'Wassen, knippen en föhnen',
        category: 'Knippen',
        description: 'Met persoonlijk advies en styling.',
        durationMin: 60,
        priceCents: 4950,
      },
      visitIntervalDays: 21,
      firstNames: 'Emma Fleur Anouk Marieke Fatima Iris Renée Femke Zoë Esra Maaike Nienke Priya Eva Roos Lieke'.split(
        ' ',
      ),
      notes: [
        'Lange lagen, pony net onder de wenkbrauw.',
        'Laat het groeien voor haar bruiloft: alleen de puntjes.',
        'Krullen droog knippen, niet uitdunnen.',
        'Gevoelige hoofdhuid, parfumvrije shampoo gebruiken.',
        'Zit graag achterin. Verse muntthee.',
        'Bob op kaaklengte, scheiding links.',
      ],
    },
    {
      service: {
        name: 'Knippen heren',
        category: 'Knippen',
        description: 'Met schaar of tondeuse, inclusief wassen.',
        durationMin: 30,
        priceCents: 2950,
      },
      visitIntervalDays: 18,
      firstNames:
        'Daan Bram Mohamed Jeroen Thijs Henk Sander Ruben Emre Joost Niels Wouter Pieter Lars Koen Stijn Bas Gijs'.split(
          ' ',
        ),
      notes: [
        'Zijkanten 6 mm, bovenop met de schaar.',
        'Dubbele kruin, niet te kort achterop.',
        'Lage fade, matte wax.',
        'Komt tussen twee vergaderingen door, graag op tijd beginnen.',
        'Koffie zwart. Traint voor de marathon.',
        'Wenkbrauwen meteen meenemen.',
      ],
    },
    {
      service: {
        name: 'Knippen en baard',
        category: 'Knippen',
        description: 'Knipbeurt, baard trimmen en een warme doek.',
        durationMin: 45,
        priceCents: 4250,
      },
      visitIntervalDays: 14,
      firstNames: 'Youssef Tim Maarten Jesse Kevin Ravi Floris Mehmet Dennis Rik Jurgen Olivier'.split(' '),
      notes: ['Baard 9 mm, strakke contouren.', 'Snel last van irritatie in de hals, geen mes.', 'Snor lang laten.'],
    },
    {
      service: {
        name: 'Knippen kinderen',
        category: 'Knippen',
        description: 'Tot en met 12 jaar.',
        durationMin: 30,
        priceCents: 1950,
      },
      visitIntervalDays: 42,
      firstNames: 'Noor Sem Mila Luuk'.split(' '),
      notes: ['Vindt de föhn spannend.', 'Komt met zijn vader. Geen tondeuse.'],
    },
    {
      service: {
        name: 'Kleuren en knippen',
        category: 'Kleuren',
        description: 'Uitgroei of een nieuwe kleur, inclusief föhnen.',
        durationMin: 120,
        processingOffsetMinutes: 30,
        processingDurationMinutes: 30,
        priceCents: 8900,
        isFromPrice: true,
      },
      visitIntervalDays: 35,
      firstNames: 'Ingrid Monique Saskia Naima Linda Petra Chantal Yvonne Mirjam'.split(' '),
      notes: [
        'Uitgroei: 6.0 en 6.1 (1:1), 6%, 30 minuten.',
        'Allergisch voor PPD. Alleen de PPD-vrije lijn gebruiken.',
        'Koel blond, toner 9.1. Zilvershampoo meegegeven.',
        'Kleur 4.35, 3%. Wil in de zomer iets lichter.',
      ],
    },
  ],
};
