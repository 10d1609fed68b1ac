export { EditStaffMemberScreen as default } from '../../../../../features/team/edit-staff-member-screen';
