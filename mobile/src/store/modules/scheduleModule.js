import { pricesResource, slotsResource, suggestionResource } from '../resources/scheduleResources';

export default { resources: [pricesResource, slotsResource, suggestionResource] };
