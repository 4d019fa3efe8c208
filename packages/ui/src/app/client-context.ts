import type { Client } from '@debris/client/client';
import { createContext, use } from 'react';
import type { AppPorts } from '../ports';

export const ClientContext = createContext<{ client: Client; ports: AppPorts } | null>(null);

function useParts() {
  const parts = use(ClientContext);
  if (!parts) throw new Error('Screens need createApp above them');
  return parts;
}

export const useClient = (): Client => useParts().client;
export const usePorts = (): AppPorts => useParts().ports;
