import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { startTokenRevocation } from '../services/account/tokenRevocation';

/** Completes, on the server, the sign-outs that were made while it could not be reached. */
export function useTokenRevocation(): void {
  const services = useServices();
  useEffect(() => startTokenRevocation(services), [services]);
}
