import type { DeviceContact } from '../../src/dependencies';

export const sampleContacts: DeviceContact[] = [
  { id: '1', name: 'Anouk Verbeek', phone: '06 11223301', email: 'anouk@example.com' },
  { id: '2', name: 'Bilal El Amrani', phone: '+31 6 11223302', email: null },
  { id: '3', name: 'Chloë de Wit', phone: '06-11223303', email: 'chloe@example.com' },
  { id: '4', name: 'Groothandel', phone: '030 1122334', email: null },
  { id: '5', name: 'Teun van Dam', phone: null, email: 'teun@example.com' },
  { id: '6', name: 'Voicemail', phone: '1233', email: null },
];
