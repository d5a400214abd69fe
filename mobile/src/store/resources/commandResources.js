import { array, object, string } from 'yup';
import { fetchCommandPage } from '../../services/commandService';
import { createResource } from '../createResource';

export const commandHistoryResource = createResource({
  name: 'commandHistory',
  getKey: siteId => siteId,
  request: (api, siteId) => fetchCommandPage(api, { siteId }),
  schema: object({
    items: array(
      object({
        id: string().required(),
        type: string().required(),
        status: string().required(),
        createdAt: string().datetime({ allowOffset: true }).required(),
      }),
    ).required(),
  }),
});
