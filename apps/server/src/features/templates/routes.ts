import { requireSupervisor } from '../../authorization/access-rules';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { selectLatestTemplates } from './queries';

export function registerTemplateRoutes(server: Server, { database }: Dependencies): void {
  server.get('/survey-templates', async ({ user }, reply) => {
    requireSupervisor(user);
    const templates = await selectLatestTemplates(database)
      .orderBy('title')
      .orderBy('id')
      .execute();
    return sendSnapshot(reply, { templates });
  });
}
