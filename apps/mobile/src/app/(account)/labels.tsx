export { LabelBatchScreen as default } from '../../features/labels/label-batch-screen';
