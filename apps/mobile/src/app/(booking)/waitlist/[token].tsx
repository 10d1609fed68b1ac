export { WaitlistEntryScreen as default } from '@salon/booking/waitlist/waitlist-entry-screen';
