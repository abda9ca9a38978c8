// A real server for the test file that imports this. Each test starts with empty tables,
// at noon on June 1, 2027. Times are written as the department's wall clock: '2027-06-12 07:00'.
import axios from 'axios';

// A kept connection can time out unnoticed while Jest is busy loading the next file.
const headers = { Connection: 'close' };
const control = axios.create({ baseURL: process.env.TEST_CONTROL_URL, headers });
let world;

async function command(name, ...args) {
  return (await control.post(`/worlds/${world.id}/${name}`, args)).data.result;
}

beforeAll(async () => {
  world = (await control.post('/worlds')).data;
});
beforeEach(() => command('reset'));

export const server = {
  url: () => world.url,
  setTime: (wallClock) => command('setTime', wallClock),
  runJobs: () => command('runJobs'),
  runSweeps: () => command('runSweeps'),
  mails: () => command('mails'),
};

/** Lets a member act without a phone. A refusal throws. */
function withCalls(member) {
  const api = axios.create({
    baseURL: world.url,
    headers: {
      ...headers,
      Authorization: `Bearer ${member.token}`,
      'X-Department-Id': member.departmentId,
    },
  });
  const call = (method) => async (url, data) => (await api.request({ method, url, data })).data;

  return {
    ...member,
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

export async function aDepartment(settings = {}) {
  const department = await command('addDepartment', settings);
  const add = (builder, details = {}) => command(builder, department.id, details);

  return {
    ...department,
    member: async (details) => withCalls(await add('addMember', details)),
    officer: async (details) => withCalls(await add('addMember', { role: 'officer', ...details })),
    shift: (details) => add('addShift', details),
    spot: (details) => add('addSpot', details),
  };
}

/** A member of a department that has nothing else in it. */
export async function aMember(details) {
  return (await aDepartment()).member(details);
}
