export { CashStatementScreen as default } from '@/features/reports';
