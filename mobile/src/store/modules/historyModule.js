import { dailyEnergyResource, historyResource } from '../resources/historyResources';

export default { resources: [historyResource, dailyEnergyResource] };
