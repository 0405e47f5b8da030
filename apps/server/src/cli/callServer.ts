import type { ErrorBody } from '@smart-mattress/contract';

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
  const text = await response.text();
  if (!response.ok) throw new Error((JSON.parse(text) as ErrorBody).message);
  return text && JSON.parse(text);
}
