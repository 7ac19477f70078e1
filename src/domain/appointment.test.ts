import { mergeVisitNotes } from './appointment';

test('replaces notes that no other member changed', () => {
  expect(mergeVisitNotes('Original.', 'Edited.', 'Original.')).toBe('Edited.');
});

test('does not repeat the original text when two members appended to it', () => {
  expect(mergeVisitNotes('Original.', 'Original. Mine.', 'Original. Theirs.')).toBe(
    'Original. Theirs.\n\nMine.',
  );
});
