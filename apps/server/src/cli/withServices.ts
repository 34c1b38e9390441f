import { openServices, type Services } from '../services';
import { readSettings } from '../settings';

/** For a command that does one thing and ends. It works while the server runs, too. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(readSettings(process.env));
  try {
    await work(services);
  } finally {
    await services.database.close();
  }
}
