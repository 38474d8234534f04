import { useQuery } from '@tanstack/react-query';
import { fetchAuthOptions } from '../api/accountService';

/** False once the server has said that it cannot send mail, and so offers guest access only. */
export function useIsMailEnabled() {
  const { data } = useQuery({ queryKey: ['authOptions'], queryFn: fetchAuthOptions });
  return data?.mailEnabled !== false;
}
