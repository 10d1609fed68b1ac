import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { DeviceContact } from '../dependencies';

// Matches "mobile", "mobiel" and "iPhone".
const MOBILE_LABEL_PATTERN = /mobi|iphone/i;

export async function listNativeContacts(): Promise<DeviceContact[] | null> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return null;

  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS]);
  return contacts.flatMap(({ id, fullName, phones, emails }) => {
    const phone = phones.find(({ label }) => MOBILE_LABEL_PATTERN.test(label ?? '')) ?? phones[0];
    return fullName ? [{ id, name: fullName, phone: phone?.number ?? null, email: emails[0]?.address ?? null }] : [];
  });
}
