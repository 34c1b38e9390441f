import { WriteQueue } from '../../apps/mobile/src/queue/WriteQueue';
import { WriteShelf } from '../../apps/mobile/src/queue/writeShelf';

function memoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()].reverse(),
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** Failures that stop a request before it reaches a route, and the code that each carries. */
const CODES = {
  offline: undefined,
  portal: undefined,
  error: 'internal_error',
  busy: 'too_many_requests',
};

/**
 * The app's write queue on a device of its own. Each request meets the next of `faults`, and
 * otherwise goes to the installation as `member`.
 */
export function startPhone(app, member, onFault = undefined, storage = memoryStorage()) {
  const phone = { storage, faults: [], entries: [] };
  let queue;
  let retry;
  let requests = Promise.resolve();

  const suspend = suspended =>
    app.db.updateTable('organizations').set({ suspended }).where('id', '=', member.orgId).execute();

  async function request({ method, path }, { params, body }) {
    const fault = phone.faults.shift();
    if (fault) {
      onFault?.(fault);
    }
    if (fault in CODES) {
      throw { code: CODES[fault] };
    }
    await (fault === 'inactive' && suspend(true));
    const url = path.replace(/:(\w+)/g, (_, name) => params[name]);
    const reply = await app.call(method, url, {
      body,
      token: fault === 'expired' ? 'old' : member.token,
    });
    await (fault === 'inactive' && suspend(false));
    if (fault === 'killed') {
      void phone.restart();
    } else if (fault === 'lostReply') {
      throw {};
    }
    if (reply.status >= 400) {
      throw reply.body;
    }
    return reply.body;
  }

  function open() {
    queue = new WriteQueue({
      shelf: new WriteShelf(storage, member.id),
      call(endpoint, input) {
        const reply = requests.then(() => request(endpoint, input));
        requests = reply.catch(() => undefined);
        return reply;
      },
      codeOf: error => error.code,
      clock: app.services.clock,
      later(callback) {
        retry = callback;
        return () => (retry = undefined);
      },
      onChange: entries => (phone.entries = entries),
      onSent: async () => undefined,
      onRefused: () => undefined,
    });
  }
  open();
  let restarting = Promise.resolve();
  const ready = () => restarting.then(() => queue);

  return Object.assign(phone, {
    add: async write => (await ready()).add(write),
    flush: async () => (await ready()).flush(),
    restart: () => (restarting = restarting.then(() => queue.close()).then(open)),
    async fireRetryTimer() {
      retry();
      await phone.flush();
    },
    /** Lets any request under way end, then sends what is left. */
    async settle() {
      await phone.flush();
      await requests;
      await phone.flush();
    },
  });
}
