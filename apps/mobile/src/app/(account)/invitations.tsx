export { InvitationsScreen as default } from '../../features/employees/invitations-screen';
