export { LabelScreen as default } from '../../../../features/labels/label-screen';
