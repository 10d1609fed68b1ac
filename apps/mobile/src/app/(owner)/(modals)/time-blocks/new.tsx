export { NewTimeBlockScreen as default } from '../../../../features/time-blocks/new-time-block-screen';
