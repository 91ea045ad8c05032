import { ApiClient } from '../../src/lib/api/client';

export interface TestLogin {
  accountId: string;
  memberId: string;
  name: string;
  email: string;
  token: string;
}

export interface Ward {
  orgId: string;
  /** server/dev/sample_data/people.py has their roles and series. */
  people: Record<'admin' | 'bishop' | 'president' | 'councilMember' | 'assignee', TestLogin>;
  seriesIds: Record<'council' | 'bishopric' | 'reliefSociety' | 'sacrament', string>;
}

export function getApiUrl() {
  return process.env.E2E_API_URL!;
}

export async function callDevApi<Body>(method: string, path: string, body?: object): Promise<Body> {
  const response = await fetch(`${getApiUrl()}/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} /dev${path} answered ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Body;
}

/** The app's typed client, for arranging a test's records as `login`. */
export function createApi(login: TestLogin) {
  return new ApiClient({ baseUrl: getApiUrl(), token: login.token });
}

/** Creates a signed-in account that has no organization. */
export function createAccount() {
  return callDevApi<TestLogin>('POST', '/accounts');
}

export function listMail(recipient: string) {
  return callDevApi<{ subject: string; body: string }[]>(
    'GET',
    `/mail?recipient=${encodeURIComponent(recipient)}`,
  );
}

/** Answers every request of `login` with `statusCode`, until that is set to null. */
export function setFailureSwitch(login: TestLogin, statusCode: 401 | 403 | 503 | null) {
  return callDevApi('PUT', '/failure-switch', { token: login.token, statusCode });
}
