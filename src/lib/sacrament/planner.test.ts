import { buildPart, buildProgramme } from '../../testing/callingFixtures';
import { TIME_ZONE } from '../../testing/fixtures';
import { parseHymnText } from './hymnSearch';
import { listPlannerDays } from './planner';
import { listGaps } from './programme';

test.each(['2020-03-02', '2020-03-08'])('the planner on %s starts at the coming Sunday', (today) => {
  expect(listPlannerDays([], today, 2, TIME_ZONE).map(({ date }) => date)).toEqual([
    '2020-03-08',
    '2020-03-15',
  ]);
});

test('an evening meeting belongs to its local Sunday', () => {
  const programme = buildProgramme({ startsAt: '2020-03-09T01:00:00Z' });
  expect(listPlannerDays([programme], '2020-03-02', 1, TIME_ZONE)).toEqual([
    { date: '2020-03-08', programme },
  ]);
});

test.each([
  ['declined', [{ type: 'speaker', count: 1 }]],
  ['invited', [{ type: 'unconfirmed', count: 1 }]],
  ['confirmed', []],
] as const)('the gaps of a speaker who is %s', (invitation, expected) => {
  expect(
    listGaps(buildProgramme({ parts: [buildPart('speaker', { memberId: 'member', invitation })] })),
  ).toEqual(expected);
});

test('a fast Sunday lacks no speakers', () => {
  expect(listGaps(buildProgramme({ kind: 'fast', parts: [buildPart('speaker')] }))).toEqual([]);
});

test.each([
  ['193', 193, ''],
  ['#2. The Spirit of God', 2, 'The Spirit of God'],
  [' Love One Another ', null, 'Love One Another'],
  ['10,000 Reasons', null, '10,000 Reasons'],
])('the typed hymn "%s"', (text, number, title) => {
  expect(parseHymnText(text)).toEqual({ number, title });
});
