import { suggestTags } from './suggest-tags';

function createTag(name, noteCount = 0) {
  return { id: name, name, noteCount };
}

it('matches a part of a name whatever its case and accents', () => {
  const { tags } = suggestTags([createTag('Vidéo'), createTag('lecture')], new Set(), 'VIDE');

  expect(tags).toEqual([createTag('Vidéo')]);
});

it.each([
  ['LECTURE', false],
  ['lect', true],
  ['', false],
])('reports isNewName for %j as %s', (typedName, expected) => {
  expect(suggestTags([createTag('lecture')], new Set(), typedName).isNewName).toBe(expected);
});

it('keeps an attached tag and the twelve most used others', () => {
  const allTags = Array.from({ length: 20 }, (_, index) => createTag(`tag-${index}`, index));

  const { tags } = suggestTags(allTags, new Set(['tag-0']), '');

  expect(tags).toEqual([allTags[0], ...allTags.slice(8)]);
});
