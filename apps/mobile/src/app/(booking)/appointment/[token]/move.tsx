export { MoveScreen as default } from '@salon/booking/appointment/move-screen';
