import { requireSupervisor } from '../../authorization/access-rules';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { listProducts } from './queries';

export function registerProductRoutes(server: Server, { database }: Dependencies): void {
  server.get('/products', async ({ user }, reply) => {
    requireSupervisor(user);
    return sendSnapshot(reply, { products: await listProducts(database) });
  });
}
