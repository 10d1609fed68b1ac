export { NewAppointmentScreen as default } from '../../../../features/new-appointment/new-appointment-screen';
