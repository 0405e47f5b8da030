import type { Client } from './client';

export function getHealth(client: Client): Promise<void> {
  return client('GET', '/health');
}
