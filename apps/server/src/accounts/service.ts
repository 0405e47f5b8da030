import { randomUUID } from 'node:crypto';

import * as argon2 from '@node-rs/argon2';
import type {
  Account,
  AccountPatch,
  LoginAnswer,
  LoginRequest,
  MemberRequest,
} from '@smart-mattress/contract';
import { MAX_NAME_LENGTH, savingsMonthOf, SLEEP_GOAL, toIso } from '@smart-mattress/domain';

import { ApiError } from '../ApiError';
import {
  limitAttempts,
  refuseIfLockedOut,
  rememberAddress,
  signInLimits,
} from '../attempts/service';
import { todayIn } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { AccountRow, Db, Trx } from '../db/schema';
import { latestZoneOf } from '../mattresses/queries';
import {
  deleteTokens,
  findAccountByEmail,
  insertAccount,
  lockAccount,
  readAccountWithGoal,
  setGoalFrom,
  updateAccount,
} from './queries';
import { issueToken } from './tokens';

export async function getAccount(db: Db, id: string): Promise<Account> {
  const { email, displayName, membershipActive, locale, monthlyGoal, sleepGoalMin, createdAt } =
    await readAccountWithGoal(db, id);
  return {
    id,
    email,
    displayName,
    membershipActive: Boolean(membershipActive),
    locale,
    monthlyGoal,
    sleepGoalMin,
    createdAt: toIso(createdAt),
  };
}

async function isPasswordOf(account: AccountRow | undefined, password: string): Promise<boolean> {
  if (account?.passwordHash) return argon2.verify(account.passwordHash, password);
  // The same work, so that timing does not tell which emails are members.
  await argon2.hash(password);
  return false;
}

export async function signIn(
  context: Context,
  { email, password }: LoginRequest,
  address: string,
): Promise<LoginAnswer> {
  const limits = await signInLimits(context, email, address);
  await refuseIfLockedOut(context, limits);
  const account = await findAccountByEmail(context.db, email);
  const isRight = await isPasswordOf(account, password);
  const answer = await limitAttempts(context, limits, async (trx) => {
    if (!account || !isRight) return null;
    // The password may have been replaced while it was being checked.
    if ((await lockAccount(trx, account.id)).passwordHash !== account.passwordHash) return null;
    await rememberAddress(trx, account, address, context.now());
    return {
      token: await issueToken(trx, account.id, context.now()),
      account: await getAccount(trx, account.id),
    };
  });
  if (!answer) throw new ApiError('wrong_credentials', 'The email or password is wrong');
  return answer;
}

export function signOut({ write }: Context, tokenHash: string): Promise<void> {
  return write((trx) => deleteTokens(trx, 'hash', tokenHash));
}

export function changeAccount(
  { write, now }: Context,
  id: string,
  { locale, monthlyGoal, sleepGoalMin }: AccountPatch,
): Promise<Account> {
  return write(async (trx) => {
    await lockAccount(trx, id);
    await updateAccount(trx, id, { locale, sleepGoalMin });
    if (monthlyGoal !== undefined) {
      const month = savingsMonthOf(todayIn(await latestZoneOf(trx, id), now()));
      await setGoalFrom(trx, id, month, monthlyGoal);
    }
    announce(trx, id, monthlyGoal === undefined ? ['account'] : ['account', 'savings']);
    if (locale) announce(trx, id, ['comments']);
    return getAccount(trx, id);
  });
}

export async function requireAccount(db: Db, email: string): Promise<AccountRow> {
  const account = await findAccountByEmail(db, email);
  if (!account) throw new ApiError('not_found', 'No member has this email');
  return account;
}

type MemberChange = MemberRequest & { email?: string };

async function toColumns({
  password,
  membershipActive,
  ...rest
}: MemberChange): Promise<Partial<AccountRow>> {
  return {
    ...rest,
    passwordHash: password === undefined ? undefined : await argon2.hash(password),
    membershipActive: membershipActive === undefined ? undefined : Number(membershipActive),
  };
}

async function updateMember(
  trx: Trx,
  email: string,
  columns: Partial<AccountRow>,
): Promise<Account> {
  const { id } = await requireAccount(trx, email);
  const holder = columns.email && (await findAccountByEmail(trx, columns.email));
  if (holder && holder.id !== id)
    throw new ApiError('already_registered', 'Another member has this email');
  await updateAccount(trx, id, columns);
  if (columns.passwordHash) await deleteTokens(trx, 'accountId', id);
  announce(trx, id, columns.locale ? ['account', 'comments'] : ['account']);
  return getAccount(trx, id);
}

export async function changeMember(
  { write }: Context,
  email: string,
  change: MemberChange,
): Promise<Account> {
  const columns = await toColumns(change);
  return write((trx) => updateMember(trx, email, columns));
}

export async function saveMember(
  { write, now }: Context,
  email: string,
  request: MemberRequest,
): Promise<Account> {
  const columns = await toColumns(request);
  return write(async (trx) => {
    await insertAccount(trx, {
      id: randomUUID(),
      email,
      passwordHash: null,
      displayName: email.split('@')[0]!.slice(0, MAX_NAME_LENGTH),
      membershipActive: 1,
      locale: 'ja',
      createdAt: now(),
      balance: 0,
      nightSeq: 0,
      sleepGoalMin: SLEEP_GOAL.default,
    });
    return updateMember(trx, email, columns);
  });
}
