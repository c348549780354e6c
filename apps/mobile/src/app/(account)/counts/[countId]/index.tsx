export { CountScreen as default } from '../../../../features/counts/live/count-screen';
