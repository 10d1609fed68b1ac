export { EditTimeBlockScreen as default } from '../../../../features/time-blocks/edit-time-block-screen';
