export { DeleteAccountPage as default } from '../account/delete-account-page';
