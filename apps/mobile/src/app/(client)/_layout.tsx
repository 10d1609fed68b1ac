export { ClientTabs as default } from '../../shell/client-tabs';
