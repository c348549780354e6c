export { InviteScreen as default } from '../../../features/employees/invite-screen';
