import { getDashboardSummary } from './get-dashboard-summary';

export const dashboardQueries = { 'dashboard.summary': getDashboardSummary };
