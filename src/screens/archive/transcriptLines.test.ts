import { buildTranscript } from '../../testing/minutesFixtures';
import { listLines } from './transcriptLines';

test.each(['i’ll', 'jose'])('the search %s ignores the form of apostrophes and accents', (searchText) => {
  const { segments } = buildTranscript(['Good morning.', "I'll ask José."]);

  expect(listLines(segments, searchText)).toMatchObject([{ segmentIndex: 1 }]);
});
