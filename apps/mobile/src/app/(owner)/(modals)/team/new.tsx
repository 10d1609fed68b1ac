export { NewStaffMemberScreen as default } from '../../../../features/team/new-staff-member-screen';
