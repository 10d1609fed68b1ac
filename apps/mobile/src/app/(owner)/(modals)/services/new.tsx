export { NewServiceScreen as default } from '../../../../features/services/new-service-screen';
