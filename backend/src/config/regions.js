/** The regions that a site can choose. `source` names the client in clients/outages/sources.js. */
export const REGIONS = [
  {
    id: 'kyiv',
    nameUk: 'Київ',
    nameEn: 'Kyiv',
    source: 'yasno',
    sourceNameUk: 'YASNO',
    sourceNameEn: 'YASNO',
  },
  {
    id: 'kyivOblast',
    nameUk: 'Київська область',
    nameEn: 'Kyiv oblast',
    source: 'dtek',
    sourceNameUk: 'ДТЕК',
    sourceNameEn: 'DTEK',
  },
  {
    id: 'dnipro',
    nameUk: 'Дніпро (ДТЕК)',
    nameEn: 'Dnipro (DTEK)',
    source: 'yasno',
    sourceNameUk: 'YASNO',
    sourceNameEn: 'YASNO',
  },
  {
    id: 'dniproCek',
    nameUk: 'Дніпро (ЦЕК)',
    nameEn: 'Dnipro (CEK)',
    source: 'yasno',
    sourceNameUk: 'YASNO',
    sourceNameEn: 'YASNO',
  },
  {
    id: 'kharkiv',
    nameUk: 'Харків',
    nameEn: 'Kharkiv',
    source: 'kharkiv',
    sourceNameUk: 'Харківобленерго',
    sourceNameEn: 'Kharkivoblenergo',
  },
  {
    id: 'lviv',
    nameUk: 'Львів',
    nameEn: 'Lviv',
    source: 'lviv',
    sourceNameUk: 'Львівобленерго',
    sourceNameEn: 'Lvivoblenergo',
  },
  {
    id: 'mykolaiv',
    nameUk: 'Миколаїв',
    nameEn: 'Mykolaiv',
    source: 'mykolaiv',
    sourceNameUk: 'Миколаївобленерго',
    sourceNameEn: 'Mykolaivoblenergo',
  },
  {
    id: 'odesa',
    nameUk: 'Одеса',
    nameEn: 'Odesa',
    source: 'dtek',
    sourceNameUk: 'ДТЕК',
    sourceNameEn: 'DTEK',
  },
  {
    id: 'other',
    nameUk: 'Інший регіон',
    nameEn: 'Another region',
    source: null,
    sourceNameUk: null,
    sourceNameEn: null,
  },
];

export function findRegion(regionId) {
  return REGIONS.find(region => region.id === regionId);
}
