export { ReportScreen as default } from '../../../../features/counts/report/report-screen';
