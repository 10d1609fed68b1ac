import type { Texts } from './en';

export const nl: Texts = {
  labels: {
    client: 'Klant',
    services: 'Behandeling',
    staff: 'Bij',
    attendee: 'Voor',
    price: 'Prijs',
    paid: 'Online betaald',
    due: 'Nog te betalen',
    refund: 'Terugbetaling',
    kept: 'Aanbetaling ingehouden',
    previousTime: 'Was',
    furtherDates: 'Ook op',
  },
  formatFromPrice: (price) => `vanaf ${price}`,
  formatFurtherCount: (count) => `en nog ${count}`,
  client: {
    titles: {
      confirmed: 'Je afspraak is bevestigd',
      moved: 'Je afspraak is verzet',
      cancelled: 'Je afspraak is geannuleerd',
      business_deleted: 'Je afspraak is geannuleerd',
      late_payment: 'Je krijgt je betaling terug',
      reminder: 'Herinnering aan je afspraak',
    },
    manageButton: 'Bekijk, verzet of annuleer',
    cancelButton: 'Bekijk of annuleer',
    rebookButton: 'Bekijk of boek opnieuw',
    noReplyNote: 'Antwoorden op deze e-mail komen niet bij de salon aan. Heb je een vraag? Bel dan even.',
    cancelledBySalon: 'De salon heeft deze afspraak helaas moeten annuleren.',
    cancelledByClient: 'Deze afspraak is op jouw verzoek geannuleerd.',
    businessDeleted: 'De salon is gestopt met dit boekingssysteem. Daarom zijn alle komende afspraken geannuleerd.',
    latePayment: 'Je betaling kwam binnen toen je plek al was vrijgegeven. Deze afspraak is dus niet geboekt.',
    describeRefund: (amount) => `Je krijgt ${amount} terug op je rekening, meestal binnen een paar werkdagen.`,
    describeMissingRefund: (phone) => `Ontvang je het bedrag niet? Bel de salon op ${phone}.`,
    describeRebookingByPhone: (phone) => `Wil je een nieuwe afspraak maken? Bel ${phone}.`,
    describeKeptDeposit: (amount) => `Gratis annuleren kon niet meer, dus de salon houdt je aanbetaling van ${amount}.`,
    describeDeadline: (deadline) => `Gratis verzetten of annuleren kan tot ${deadline}.`,
    describePassedDeadline: (phone) => `Online verzetten kan niet meer. Bel daarvoor ${phone}.`,
    describeLateDepositTerms: (amount) =>
      `Annuleer je nu nog of kom je niet, dan houdt de salon je aanbetaling van ${amount}.`,
    describeDepositTerms: (amount) =>
      `Annuleer je te laat of kom je niet, dan houdt de salon je aanbetaling van ${amount}.`,
  },
  owner: {
    titles: {
      confirmed: 'Nieuwe boeking',
      moved: 'Afspraak verzet',
      cancelled: 'Afspraak geannuleerd',
      refund_failed: 'Terugbetaling mislukt',
    },
    describeFailedRefund: (amount) =>
      `De terugbetaling van ${amount} is mislukt. Open de afspraak in de app om het opnieuw te proberen.`,
    fallbackNote:
      'Je krijgt deze e-mail omdat we geen melding naar je telefoon konden sturen. Kijk in de app bij Instellingen.',
  },
  waitlist: {
    titles: { joined: 'Je staat op de wachtlijst', slot_opened: 'Er is een plek vrijgekomen' },
    joined: 'Komt er op deze dag een plek vrij, dan krijg je één bericht met een link om te boeken.',
    slotOpened: 'De plek is niet voor je gereserveerd: wie het eerst boekt, heeft hem.',
    firstTime: 'Eerste vrije plek',
    bookButton: 'Kies een tijd',
    leaveLink: 'Afmelden voor de wachtlijst',
  },
};
