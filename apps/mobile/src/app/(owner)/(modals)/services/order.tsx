export { ServiceOrderScreen as default } from '../../../../features/services/service-order-screen';
