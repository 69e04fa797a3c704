import type { AdminDriver } from '@amberlane/contracts/admin';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addEnrolmentPhoto } from '../services/mutations';
import { type ListQuery, useList } from './useList';

export function useDrivers(): ListQuery<AdminDriver> {
  return useList('/drivers');
}

export function usePhotoUpload(driverId: string): UseMutationResult<void, Error, File> {
  return useMutation({ mutationFn: (file) => addEnrolmentPhoto(driverId, file) });
}
