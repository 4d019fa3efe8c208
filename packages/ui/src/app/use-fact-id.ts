import { useState } from 'react';
import { useClient } from './client-context';

/** One id for as long as a form is open, so that saving twice records once. */
export function useFactId(): string {
  const client = useClient();
  return useState(() => client.newId())[0];
}
