import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays } from '@komora/domain/time';
import { parseKharkivSchedule } from '../../../src/clients/outages/kharkivParser.js';
import {
  buildKharkivPage,
  buildKharkivScheduleText,
  describeWindows,
  FORMAT_ERROR,
  getDayStatus,
  NOW_MS,
} from '../../support/outagePayloads.js';

const EMERGENCY_POST = ['2027-01-12T08:00', 'Увага! В області застосовано аварійні відключення'];

function buildSchedulePost(row = '1.1 10:00-15:00', introduction = 'У вівторок, 12 січня,') {
  return ['2027-01-11T20:00', buildKharkivScheduleText(introduction, row)];
}

const parseText = text => parseKharkivSchedule(text, { nowMs: NOW_MS });
const parsePosts = (...posts) => parseText(buildKharkivPage(posts));

describe('parseKharkivSchedule rows', () => {
  const expectedWindowsByRow = {
    '1.1 05:30-09:00; 23:00-24:00': ['12 05:30/12 09:00 planned', '12 23:00/13 00:00 planned'],
    '1.1 8:00-10:00, 16:00 – 19:00': ['12 08:00/12 10:00 planned', '12 16:00/12 19:00 planned'],
    '1.1 07:00:14:00': ['12 07:00/12 14:00 planned'],
    '1.1 22:00-00:00': ['12 22:00/13 00:00 planned'],
    '2.2, 1.1 10:00-11:00': ['12 10:00/12 11:00 planned'],
    '1.1, 1.2 не вимикаються': [],
  };
  for (const [row, expectedWindows] of Object.entries(expectedWindowsByRow)) {
    it(`reads "${row}"`, () => {
      assert.deepEqual(describeWindows(parsePosts(buildSchedulePost(row))), expectedWindows);
    });
  }

  for (const row of ['1.1 10:00-12:00; 15:00', '1.1 10:00-25:00', '1.1 уточнюється']) {
    it(`rejects "${row}"`, () => {
      assert.throws(() => parsePosts(buildSchedulePost(row)), FORMAT_ERROR);
    });
  }

  it('rejects a row whose group is mistyped', () => {
    assert.throws(
      () => parsePosts(buildSchedulePost('1.1 10:00-11:00\n1,2 10:00-11:00')),
      FORMAT_ERROR,
    );
  });

  it('rejects a second row for one group', () => {
    const post = buildSchedulePost('1.1 10:00-11:00\n1.1 12:00-13:00');
    assert.throws(() => parsePosts(post), FORMAT_ERROR);
  });
});

describe('parseKharkivSchedule groups', () => {
  const buildRows = groups => groups.map(group => `${group} 10:00-11:00`).join('\n');
  const RENUMBERED_GROUPS = Array.from({ length: 18 }, (_, index) => `${index + 1}.1`);

  /** Fetches twice a day from 12 January, when a post lists that day's groups. */
  function listGroupsAfter(groupsByDay) {
    let schedule = {};
    groupsByDay.forEach((groups, dayIndex) => {
      const date = addDays('2027-01-12', dayIndex);
      const text = buildKharkivScheduleText('Сьогодні', buildRows(groups));
      for (const time of ['09:00', '12:00']) {
        schedule = parseKharkivSchedule(buildKharkivPage([[`${date}T08:00`, text]]), {
          parserState: schedule.parserState,
          nowMs: Date.parse(`${date}T${time}+02:00`),
        });
      }
    });
    return schedule.groups;
  }

  it('replaces the groups by those of a complete post', () => {
    assert.deepEqual(listGroupsAfter([RENUMBERED_GROUPS, ['1.1']]), RENUMBERED_GROUPS);
  });

  it('keeps a group that six schedules in a row omit', () => {
    assert.ok(listGroupsAfter(Array(6).fill(['1.1'])).includes('6.2'));
  });

  it('drops a group that seven schedules in a row omit', () => {
    assert.deepEqual(listGroupsAfter(Array(7).fill(['1.1'])), ['1.1']);
  });

  it('reports a new group as unpublished on a day with the old numbering', () => {
    const text = buildKharkivScheduleText('13 січня', buildRows(RENUMBERED_GROUPS));
    const schedule = parsePosts(buildSchedulePost('1.2 10:00-11:00'), ['2027-01-12T11:00', text]);
    assert.equal(getDayStatus(schedule, '2027-01-12', '18.1'), 'unpublished');
  });

  it('reports no outages for a group that the post omits', () => {
    assert.equal(getDayStatus(parsePosts(buildSchedulePost('2.1 10:00-11:00'))), 'noOutages');
  });

  it('adds a group that it has not seen before', () => {
    assert.ok(parsePosts(buildSchedulePost('7.1 10:00-11:00')).groups.includes('7.1'));
  });
});

describe('parseKharkivSchedule posts', () => {
  it('dates a post with the wrong month by its day', () => {
    const schedule = parsePosts(buildSchedulePost(undefined, 'У вівторок, 12 грудня,'));
    assert.equal(getDayStatus(schedule), 'scheduled');
  });

  it('applies an undated morning post to its own day', () => {
    const post = ['2027-01-12T08:30', buildKharkivScheduleText('В області', '1.1 10:00-15:00')];
    assert.equal(getDayStatus(parsePosts(post)), 'scheduled');
  });

  it('reports a day without a post as unpublished', () => {
    assert.equal(getDayStatus(parsePosts(buildSchedulePost()), '2027-01-13'), 'unpublished');
  });

  it('replaces a schedule by its revision', () => {
    const text = buildKharkivScheduleText('Оновлено! 12 січня', '1.1 16:30-18:00');
    const schedule = parsePosts(buildSchedulePost(), ['2027-01-12T09:00', text]);
    assert.deepEqual(describeWindows(schedule), ['12 16:30/12 18:00 planned']);
  });

  it('accepts a revision of a post that had a typo', () => {
    const text = buildKharkivScheduleText('Оновлено! 12 січня', '1.1 16:30-18:00');
    const schedule = parsePosts(buildSchedulePost('1.1 16:30-'), ['2027-01-12T09:00', text]);
    assert.equal(getDayStatus(schedule), 'scheduled');
  });

  for (const headline of [
    'ГПВ для черги 5.2 скасовано',
    'ГПВ скасовано до 14 години',
    'ГПВ у частині області скасовано',
    'ГПВ скасовано до 25:00',
    'ГПВ не скасовано',
    'ГПВ не будуть скасовані',
    '25 січня ГПВ не плануються',
  ]) {
    it(`keeps the schedule after "${headline}"`, () => {
      const schedule = parsePosts(buildSchedulePost(), ['2027-01-12T09:00', headline]);
      assert.deepEqual(schedule, parsePosts(buildSchedulePost()));
    });
  }

  for (const headline of [
    'ГПВ замінено на аварійні відключення',
    'Погодинні відключення замінено аварійними',
    'ГПВ скасовано, застосовано аварійні відключення',
    'Застосовано аварійні відключення. Графіки не застосовуються',
  ]) {
    it(`reports an emergency after "${headline}"`, () => {
      const schedule = parsePosts(buildSchedulePost(), ['2027-01-12T09:00', headline]);
      assert.equal(getDayStatus(schedule), 'emergency');
    });
  }

  it('ends an emergency that the hourly schedule replaces', () => {
    const post = ['2027-01-12T09:00', 'Графіки аварійних відключень замінено на ГПВ'];
    assert.equal(getDayStatus(parsePosts(buildSchedulePost(), EMERGENCY_POST, post)), 'scheduled');
  });

  it('dates a post by the day after its weekday, not by the day of an attack', () => {
    const post = buildSchedulePost(undefined, 'Через обстріл 11 січня у вівторок, 12 січня,');
    assert.equal(getDayStatus(parsePosts(post)), 'scheduled');
  });

  it('rejects a post whose day is not near its own date', () => {
    assert.throws(() => parsePosts(buildSchedulePost(undefined, '21 січня')), FORMAT_ERROR);
  });

  it('accepts a revision of a post that had the wrong day', () => {
    const schedule = parsePosts(buildSchedulePost(undefined, '21 січня'), buildSchedulePost());
    assert.equal(getDayStatus(schedule), 'scheduled');
  });

  it("is not blocked by a typo in yesterday's schedule", () => {
    const post = ['2027-01-10T20:00', buildKharkivScheduleText('11 січня', '1.1 16:30-')];
    assert.equal(getDayStatus(parsePosts(post, buildSchedulePost())), 'scheduled');
  });

  it('cancels outages until the stated time', () => {
    const post = ['2027-01-12T09:00', 'Графіки погодинних відключень скасовано до 14:00'];
    assert.deepEqual(describeWindows(parsePosts(buildSchedulePost(), post)), [
      '12 14:00/12 15:00 planned',
    ]);
  });

  it('cancels the whole day when no time is stated', () => {
    const post = ['2027-01-12T09:00', 'Графіки погодинних відключень скасовано'];
    assert.equal(getDayStatus(parsePosts(buildSchedulePost(), post)), 'noOutages');
  });

  it('ignores a post that is later than nowMs', () => {
    const post = ['2027-01-12T13:00', 'Графіки погодинних відключень скасовано'];
    assert.equal(getDayStatus(parsePosts(buildSchedulePost(), post)), 'scheduled');
  });

  it('reports an emergency and keeps the windows', () => {
    const schedule = parsePosts(buildSchedulePost(), EMERGENCY_POST);
    assert.deepEqual([getDayStatus(schedule), describeWindows(schedule).length], ['emergency', 1]);
  });

  it('removes from the notice a character that PostgreSQL cannot store', () => {
    const [postedAt, text] = EMERGENCY_POST;
    assert.equal(parsePosts([postedAt, `${text}\0`]).notice, text);
  });

  it('ends an emergency when it is cancelled', () => {
    const post = ['2027-01-12T09:00', 'Шановні споживачі!\nАварійні обмеження скасовані!'];
    assert.equal(getDayStatus(parsePosts(buildSchedulePost(), EMERGENCY_POST, post)), 'scheduled');
  });

  it("does not carry yesterday's emergency into today", () => {
    const post = ['2027-01-11T10:00', EMERGENCY_POST[1]];
    assert.equal(getDayStatus(parsePosts(post, buildSchedulePost())), 'scheduled');
  });

  it('ignores an article that explains emergencies', () => {
    const post = ['2027-01-12T09:00', 'Чому застосовують аварійні відключення?\nПояснюємо.'];
    assert.equal(getDayStatus(parsePosts(buildSchedulePost(), post)), 'scheduled');
  });

  it('reads a JSON list of posts like the page', () => {
    const [postedAt, text] = buildSchedulePost();
    const postList = JSON.stringify([{ id: 1, posted_at: `${postedAt}:00+02:00`, text }]);
    assert.deepEqual(parseText(postList), parsePosts(buildSchedulePost()));
  });

  it('rejects a page without posts', () => {
    assert.throws(() => parseText('<html>Open in Telegram</html>'), FORMAT_ERROR);
  });
});
