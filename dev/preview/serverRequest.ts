/** The address of `dev/server`, which starts Metro with this variable set. */
export const SERVER_URL = String(process.env.EXPO_PUBLIC_PREVIEW_SERVER_URL);

export async function requestServer(path: string, body?: string | Uint8Array): Promise<Response> {
  const response = await fetch(SERVER_URL + path, {
    method: body === undefined ? 'GET' : 'POST',
    body: body as BodyInit,
  });
  if (!response.ok)
    throw new Error(`Request to path ${path} failed with status ${response.status}`);
  return response;
}

export async function readResponseBytes(response: Response): Promise<Uint8Array> {
  return new Uint8Array(await response.arrayBuffer());
}
