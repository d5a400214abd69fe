import access from './access.json';
import alarmCodes from './alarmCodes.json';
import alerts from './alerts.json';
import common from './common.json';
import control from './control.json';
import dashboard from './dashboard.json';
import history from './history.json';
import outages from './outages.json';
import schedule from './schedule.json';
import settings from './settings.json';
import sites from './sites.json';
import temperature from './temperature.json';

export default {
  access,
  alarmCodes,
  alerts,
  common,
  control,
  dashboard,
  history,
  outages,
  schedule,
  settings,
  sites,
  temperature,
};
