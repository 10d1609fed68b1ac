export { RoleScreen as default } from '../features/sign-in/role-screen';
