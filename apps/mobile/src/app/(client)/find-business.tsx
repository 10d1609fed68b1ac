export { FindBusinessScreen as default } from '../../features/find-business/find-business-screen';
