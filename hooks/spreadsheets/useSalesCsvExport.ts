import { useCsvExport } from './useCsvExport';

export function useSalesCsvExport(): () => Promise<void> {
  return useCsvExport('sales');
}
