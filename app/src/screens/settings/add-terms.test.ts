import { MAX_VOCABULARY_TERM_COUNT } from '@sayline/contracts';
import { addTerms } from './add-terms';

it('splits a list at commas and line breaks, and trims each term', () => {
  expect(addTerms(['Sayline'], ' Kubernetes,  New   York\n会议、議事録, ')).toEqual({
    vocabulary: ['Sayline', 'Kubernetes', 'New York', '会议', '議事録'],
  });
});

it('skips a known term among new ones', () => {
  expect(addTerms(['Sayline'], 'SAYLINE, Fastify')).toEqual({ vocabulary: ['Sayline', 'Fastify'] });
});

it('reports text that holds only known terms', () => {
  expect(addTerms(['Sayline'], 'sayline')).toEqual({ error: 'duplicate' });
});

it('refuses a term over 50 characters', () => {
  expect(addTerms([], 'a'.repeat(51))).toEqual({ error: 'tooLong' });
});

it('refuses a term beyond the count limit', () => {
  const vocabulary = Array.from(
    { length: MAX_VOCABULARY_TERM_COUNT },
    (_, index) => `term ${index}`,
  );

  expect(addTerms(vocabulary, 'one more')).toEqual({ error: 'tooMany' });
});
