import { array, object, string } from 'yup';
import { fetchCommandPage } from '../../services/commandService';
import { createResource } from '../createResource';
import { instantSchema } from './instantSchema';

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
        createdAt: instantSchema.required(),
      }),
    ).required(),
  }),
});
