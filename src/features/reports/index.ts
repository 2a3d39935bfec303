export { CashStatementScreen } from './screens/CashStatementScreen';
