import { errorBody } from '@smart-mattress/contract';

/** One JSON call, as the maker's website or a phone would make it. A refusal throws its message. */
export async function callServer<T>(
  method: string,
  url: string,
  token: string | null,
  body: object,
): Promise<T> {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  }).catch((cause: unknown) => {
    throw new Error(`Cannot reach ${new URL(url).origin}`, { cause });
  });
  const json: unknown = await response.json().catch(() => undefined);
  if (response.ok && (json !== undefined || response.status === 204)) return json as T;
  const refusal = errorBody.safeParse(json).data;
  throw new Error(
    refusal?.message ?? `${url} answered ${response.status}, and not as a mattress server`,
  );
}
