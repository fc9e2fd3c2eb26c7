import { fetchStatementRows } from '../services/statements';
import { usePagedQuery } from './usePagedQuery';

export function useStatementRows(filters) {
  return usePagedQuery(['statementRows'], fetchStatementRows, filters);
}
