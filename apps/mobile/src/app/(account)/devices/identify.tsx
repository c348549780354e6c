export { IdentifyScreen as default } from '../../../features/identify/identify-screen';
