function toText(value) {
  return (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
}

function buildForm(fields, file) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, toText(value));
  form.append('file', new Blob([file]), 'file');
  return form;
}

/** Sends a request to a route such as `GET /visits/:id`. Without `caller` it is anonymous. */
export function sendRequest({ apiUrl }, route, caller, request = {}) {
  const { params, query = {}, json, fields, file } = request;
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(toText(params[name])),
  );
  const url = new URL(path, apiUrl);
  for (const [name, value] of Object.entries(query)) {
    for (const item of [value].flat()) url.searchParams.append(name, toText(item));
  }
  const headers = new Headers(request.headers);
  if (caller) headers.set('authorization', `Bearer ${caller.session.accessToken}`);
  if (json !== undefined) headers.set('content-type', 'application/json');
  const body = fields ? buildForm(fields, file) : JSON.stringify(json);
  return fetch(url, { method, headers, body });
}

/** Returns 'ok', or the error code of the request. */
export async function readOutcome(response) {
  const body = await response.text();
  return response.ok ? 'ok' : JSON.parse(body).code;
}

/** Returns 'ok', or the error code of the request or of its only entry. */
export async function sendEntry(api, caller, entry) {
  const json = { sentAt: new Date().toISOString(), entries: [entry] };
  const response = await sendRequest(api, 'POST /sync', caller, { json });
  if (!response.ok) return readOutcome(response);
  const { results } = await response.json();
  return results[0].error?.code ?? 'ok';
}
