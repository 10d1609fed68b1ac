export { StaffMemberScreen as default } from '../../../features/team/staff-member-screen';
