import type { DriverReport } from '@amberlane/contracts/admin';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner';
import { adminClient, TRANSFER_TIMEOUT_MS } from '../services/apiClient';
import { type ListQuery, useList } from './useList';

type ExportName = 'hours' | 'bills';

async function downloadCsv(name: ExportName, month: string): Promise<void> {
  const { data } = await adminClient.get<Blob>(`/reports/${name}.csv`, {
    params: { month },
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = `amberlane-${name}-${month}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function useReports(month: string): ListQuery<DriverReport> {
  return useList('/reports', { params: { month } });
}

export function useCsvExport(name: ExportName, month: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => downloadCsv(name, month),
    onError: (error) => toast.error('The export failed', { description: error.message }),
  });
}
