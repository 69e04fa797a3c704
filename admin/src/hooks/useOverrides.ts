import type { Override } from '@amberlane/contracts/admin';
import { type ListQuery, useList } from './useList';

export function useOverrides(subjectId?: string): ListQuery<Override> {
  return useList('/overrides', { params: { subjectId } });
}
