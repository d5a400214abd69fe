import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseLvivSchedule } from '../../../src/clients/outages/lvivParser.js';
import {
  buildLvivItem,
  describeWindows,
  FORMAT_ERROR,
  getDayStatus,
  NOW_MS,
} from '../../support/outagePayloads.js';

const buildRow = ranges => `Група 1.1. Електроенергії немає ${ranges}.`;

function parsePayload(payload) {
  return parseLvivSchedule(JSON.stringify(payload), { knownGroups: ['1.1'], nowMs: NOW_MS });
}

const parseRow = row => parsePayload(buildLvivItem('08:00', row));

describe('parseLvivSchedule', () => {
  it('keeps half hours and reads 23:59 as midnight', () => {
    const schedule = parseRow(buildRow('з 09:30 до 12:00, з 20:00 до 23:59'));
    assert.deepEqual(describeWindows(schedule), [
      '12 09:30/12 12:00 planned',
      '12 20:00/13 00:00 planned',
    ]);
  });

  it('reports a group with power as no outages', () => {
    assert.equal(getDayStatus(parseRow('Група 1.1. Електроенергія є.')), 'noOutages');
  });

  it('reports an empty item as unpublished', () => {
    assert.equal(getDayStatus(parsePayload({ name: 'Today', rawHtml: '' })), 'unpublished');
  });

  it('reads a cancellation in the description', () => {
    const description = 'Отримано вказівку про відміну застосування ГПВ на 12.01.2027.';
    assert.equal(getDayStatus(parsePayload({ name: 'Today', description })), 'noOutages');
  });

  it('takes from the archive the revision in force at nowMs', () => {
    const children = [
      buildLvivItem('08:00', buildRow('з 14:00 до 16:00')),
      buildLvivItem('11:43', buildRow('з 16:30 до 18:00')),
      buildLvivItem('15:00', buildRow('з 20:00 до 22:00')),
    ];
    const schedule = parsePayload({
      'hydra:member': [{ menuItems: [{ name: 'Arhiv', children }] }],
    });
    assert.deepEqual(describeWindows(schedule), ['12 16:30/12 18:00 planned']);
  });

  it('reads the menu list as a bare array', () => {
    const item = buildLvivItem('08:00', buildRow('з 14:00 до 16:00'));
    assert.deepEqual(parsePayload([{ menuItems: [item] }]), parsePayload(item));
  });

  it('rejects placeholder ranges', () => {
    assert.throws(() => parseRow(buildRow('з 00:00 до 00:00')), FORMAT_ERROR);
  });

  it('rejects an item whose rows have another format', () => {
    assert.throws(() => parseRow('Черга 1.1: 14:00-16:00'), FORMAT_ERROR);
  });
});
