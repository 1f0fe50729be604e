import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hex as getContrastRatio } from 'wcag-contrast';
import { generateJoinCode } from '../../league/joinCodes.js';
import { PALETTE } from '../../league/palette.js';
import { parseAvailability } from '../../league/scheduling/availability.js';
import { signUpSchema, streamUrlSchema } from '../../league/schemas/accounts.js';
import { messageBodySchema } from '../../league/schemas/chat.js';
import { scoreSchema } from '../../league/schemas/fixtures.js';
import { createTournamentSchema, joinTournamentSchema } from '../../league/schemas/tournaments.js';
import { toSearchKey } from '../../league/text.js';
import { resolveDeadline } from '../../league/time.js';
import { NOW, toIso } from '../support/defaults.js';

const FIELDS = {
  gamerTag: {
    schema: signUpSchema.shape.gamerTag,
    normalized: {
      '  Ann  ': 'Ann',
      Ａｎｎ: 'Ann',
      'Jose\u0301': 'José',
      'Big\u00a0 Ann': 'Big Ann',
      खिलाड़ी: 'खिलाड़ी',
      '-Z.e_d': '-Z.e_d',
    },
    rejected: [
      'ab',
      'a'.repeat(21),
      '__x__',
      'a/b',
      '=1+1',
      'Ann😀',
      'Ann\u3164',
      'deleted PLAYER',
      '\u0301\u0301\u0301',
      7,
    ],
  },
  email: {
    schema: signUpSchema.shape.email,
    normalized: { ' Ann@Example.COM ': 'ann@example.com' },
    rejected: ['ann@', ''],
  },
  timeZone: {
    schema: signUpSchema.shape.timeZone,
    normalized: { ' america/new york': 'America/New_York', 'Asia/Calcutta': 'Asia/Calcutta' },
    rejected: ['Mars/Olympus', 'constructor', '', null],
  },
  code: {
    schema: joinTournamentSchema.shape.code,
    normalized: {
      abc234: 'ABC234',
      ' abc-234 ': 'ABC234',
      'ABC – 234': 'ABC234',
      'Join: https://example.com/invite/ABC234': 'ABC234',
    },
    rejected: ['ABC23', 'ABC/34', ''],
  },
  streamUrl: {
    schema: streamUrlSchema.shape.streamUrl,
    normalized: {
      'twitch.tv/name': 'https://twitch.tv/name',
      ' HTTPS://youtu.be/x?t=1 ': 'https://youtu.be/x?t=1',
      '': null,
    },
    rejected: [
      'http://twitch.tv/name',
      'javascript:alert(1)',
      'not a link',
      'https://twitch.tv@example.com',
    ],
  },
  goals: {
    schema: scoreSchema.shape.homeGoals,
    normalized: {},
    rejected: [31, -1, 1.5, '3', null],
  },
  deadline: {
    schema: createTournamentSchema.shape.deadline,
    normalized: {},
    rejected: ['2027-02-30', '03/04/2027'],
  },
  message: {
    schema: messageBodySchema,
    normalized: { ' hi\n': 'hi' },
    rejected: [' ', 'x'.repeat(1001)],
  },
};

for (const [name, { schema, normalized, rejected }] of Object.entries(FIELDS)) {
  for (const [input, expected] of Object.entries(normalized)) {
    test(`${name} ${JSON.stringify(input)} parses as ${expected}`, () =>
      assert.equal(schema.parse(input), expected));
  }
  for (const input of rejected) {
    test(`${name} ${JSON.stringify(input).slice(0, 40)} is rejected with a specific message`, () => {
      assert.doesNotMatch(schema.safeParse(input).error.issues[0].message, /^Invalid/);
    });
  }
}

test('a search key ignores case, accents and extra spaces', () => {
  assert.equal(toSearchKey(' JOSÉ  Jr '), 'jose jr');
});

test('join codes contain no homoglyphs', () => {
  let counter = 0;
  const codes = Array.from({ length: 20 }, () => generateJoinCode((size) => counter++ % size));
  assert.match(codes.join(''), /^[2-9A-HJKMNP-Z]{120}$/);
});

test('a deadline is the end of its date in the given zone', () => {
  assert.equal(
    toIso(resolveDeadline('2027-01-11', 'America/New_York', NOW).deadlineAt),
    '2027-01-12T05:00:00.000Z',
  );
});

test('malformed availability items are dropped and valid ones kept', () => {
  const slot = { weekday: 2, startMinute: 1200 };
  const document = {
    slots: [null, 'x', { weekday: 9, startMinute: 0 }, { weekday: 1, startMinute: 7 }, slot],
    away: 'x',
    maxPerWeek: -1,
  };
  assert.deepEqual(parseAvailability(document), {
    slots: [slot],
    away: [],
    maxPerWeek: null,
    breakMinutes: 0,
  });
});

test('all 12 palette colours have a contrast of 4.5 under white text', () => {
  assert.equal(
    PALETTE.filter(({ colorHex }) => getContrastRatio(colorHex, '#ffffff') >= 4.5).length,
    12,
  );
});
