export { MyAppointmentsScreen as default } from '../../features/my-appointments/my-appointments-screen';
