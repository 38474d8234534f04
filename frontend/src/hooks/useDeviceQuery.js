import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

/** A query of data stored on this device. It reads once per mount, whether or not the app is online. */
export function useDeviceQuery(readData) {
  return useQuery({
    queryKey: ['device', useId()],
    queryFn: readData,
    persister: undefined,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}
