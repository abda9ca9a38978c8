export type Call = { path: string; body?: object; token?: string; departmentId?: string };

export type Outcome<Body> = { status: number | 'no connection' | 'timed out'; body?: Body };

// As long as the phone waits.
const PATIENCE_MS = 10_000;

/** A call with a body is a POST. Only an answer of 200 has its body returned. */
export async function call<Body>(
  url: string,
  { path, body, token = '', departmentId = '' }: Call,
): Promise<Outcome<Body>> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  try {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}`, 'X-Department-Id': departmentId },
      body: JSON.stringify(body),
      signal,
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.status === 200 ? JSON.parse(text) : undefined,
    };
  } catch {
    return { status: signal.aborted ? 'timed out' : 'no connection' };
  }
}
