export const TEST_PINS = ['A', 'B'].map(character => `${character.repeat(43)}=`);

export const RELEASE_VARIABLES = {
  KOMORA_API_URL: 'https://api.example.com',
  KOMORA_TLS_PINS: TEST_PINS.join(','),
};
