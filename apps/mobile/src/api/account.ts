import type { Account, AccountPatch, LoginAnswer, LoginRequest } from '@smart-mattress/contract';

import type { Client } from './client';

export function logIn(client: Client, body: LoginRequest): Promise<LoginAnswer> {
  return client('POST', '/auth/login', { body });
}

export function logOut(client: Client): Promise<void> {
  return client('POST', '/auth/logout', { body: {} });
}

export function getAccount(client: Client, signal?: AbortSignal): Promise<Account> {
  return client('GET', '/account', { signal });
}

export function patchAccount(client: Client, body: AccountPatch): Promise<Account> {
  return client('PATCH', '/account', { body });
}
