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
  if (!response.ok) {
    const isOurs = response.headers.get('content-type')?.includes('json');
    throw new Error(
      isOurs ? (JSON.parse(text) as ErrorBody).message : `${url} answered ${response.status}`,
    );
  }
  return text && JSON.parse(text);
}
