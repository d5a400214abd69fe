import { getHistoryPeriod } from '@komora/domain/history';
import { createFormat } from '../../src/utils/createFormat';
import { listTimeTicks } from '../../src/utils/timeTicks';

function listLabels(range, now, language = 'en') {
  const locale = { language, timezone: 'Europe/Kyiv' };
  const format = createFormat({ ...locale, todayDate: now.slice(0, 10) });
  const history = { range, ...getHistoryPeriod(range, Date.parse(now)) };
  return listTimeTicks(history, { ...format, timezone: locale.timezone }).map(tick => tick.label);
}

describe('listTimeTicks', () => {
  it('labels the quarter hours of the last hour', () => {
    expect(listLabels('1h', '2027-01-12T11:20:00Z')).toEqual(['12:30', '12:45', '13:00', '13:15']);
  });

  it('keeps round local hours across a clock change', () => {
    expect(listLabels('24h', '2027-03-28T10:20:00Z')).toEqual(['18:00', '00:00', '06:00', '12:00']);
  });

  it('labels the dates of the previous year without it', () => {
    const labels = listLabels('30d', '2027-01-12T11:20:00Z', 'uk');
    expect(labels).toEqual(['15 груд', '22 груд', '29 груд', '5 січ']);
  });
});
