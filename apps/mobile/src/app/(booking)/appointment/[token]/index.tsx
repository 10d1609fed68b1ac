export { AppointmentScreen as default } from '@salon/booking/appointment/appointment-screen';
